import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

/**
 * The router hides a covered screen with `display: none`. A list there then measures every row as empty and draws
 * them all. So screens stay laid out, as they do under a transparent one, and `Scene` hides them.
 */
export const STACK_PRESENTATION = 'transparentModal';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, outline: 'none' } as const;

/** Takes the focus when it comes to the front, and gives it back to the control that led away from it. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const inFront = useIsFocused();
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!inFront) return;
    const timer = setTimeout(() => {
      const { activeElement } = document;
      if (
        activeElement !== document.body &&
        getComputedStyle(activeElement ?? document.body).visibility !== 'hidden'
      )
        return;
      // Not back to a field, which would raise a phone's keyboard.
      const returnTo =
        lastFocused.current?.isConnected && lastFocused.current.matches('button')
          ? lastFocused.current
          : scene.current;
      returnTo?.focus({ preventScroll: true });
    }, 100);
    return () => clearTimeout(timer);
  }, [inFront]);
  return (
    <div
      ref={scene}
      tabIndex={-1}
      onFocus={({ target }) => void (lastFocused.current = target)}
      style={inFront ? FILL : { ...FILL, visibility: 'hidden' }}
    >
      {children}
    </div>
  );
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
