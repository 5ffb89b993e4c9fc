import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

/**
 * In a browser the router hides a covered screen with `display: none`. A list there then measures every row as
 * empty and draws them all. So screens stay laid out, as they do under a transparent one, and `Scene` hides them.
 */
export const STACK_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : undefined;

const IN_FRONT: ViewStyle = { flex: 1 };
const BEHIND = { flex: 1, visibility: 'hidden' } as ViewStyle;

function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsFocused() ? IN_FRONT : BEHIND}>{children}</View>;
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <Scene>{children}</Scene> : children;
}
