import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
export const ZOOMED: Zoom = { scale: 2.5, x: 0, y: 0 };

const MAX_SCALE = 6;
const SWIPE_POINTS = 60;
const DOUBLE_TAP_MS = 300;
const FRAME = { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' } as ViewStyle;

function gripOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number; span: number } {
  const [first = nativeEvent, second] = nativeEvent.touches;
  return {
    x: first.pageX,
    y: first.pageY,
    span: second ? Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) : 0,
  };
}

interface ZoomableProps {
  zoom: Zoom;
  onZoom: (zoom: Zoom) => void;
  /** 1 for a swipe towards the next, and -1 for the one before. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, drag to pan, and swipe while not zoomed. */
export function Zoomable({ zoom, onZoom, onSwipe, children }: ZoomableProps): ReactElement {
  const gesture = useRef({
    from: UNZOOMED,
    x: 0,
    y: 0,
    span: 0,
    tappedAt: 0,
    moved: false,
    width: 0,
    height: 0,
  });
  const begin = (event: GestureResponderEvent): void =>
    void Object.assign(gesture.current, gripOf(event), { from: zoom });

  function move(event: GestureResponderEvent): void {
    const { from, x, y, span, width, height } = gesture.current;
    const grip = gripOf(event);
    if (Boolean(grip.span) !== Boolean(span)) return begin(event);
    gesture.current.moved ||= span > 0 || Math.hypot(grip.x - x, grip.y - y) > 8;
    const scale = span ? Math.min(MAX_SCALE, Math.max(1, (from.scale * grip.span) / span)) : from.scale;
    const within = (shift: number, side: number): number =>
      Math.max((-side * (scale - 1)) / 2, Math.min((side * (scale - 1)) / 2, shift));
    onZoom({
      scale,
      x: scale === 1 && !span ? grip.x - x : within(from.x + grip.x - x, width),
      y: within(from.y + grip.y - y, height),
    });
  }

  function release({ timeStamp }: GestureResponderEvent): void {
    const { moved, tappedAt } = gesture.current;
    Object.assign(gesture.current, { moved: false, tappedAt: moved ? 0 : timeStamp });
    if (!moved && timeStamp - tappedAt < DOUBLE_TAP_MS) return onZoom(zoom.scale > 1 ? UNZOOMED : ZOOMED);
    if (zoom.scale > 1) return;
    onZoom(UNZOOMED);
    if (Math.abs(zoom.x) > SWIPE_POINTS) onSwipe(zoom.x < 0 ? 1 : -1);
  }

  return (
    <View
      testID="zoomable"
      style={FRAME}
      onLayout={({ nativeEvent: { layout } }) =>
        void Object.assign(gesture.current, { width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={release}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            pointerEvents: 'none',
            transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }],
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
