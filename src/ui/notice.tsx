import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const useStyles = themedStyles((colors) => ({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control, alignItems: 'flex-start' },
  info: { backgroundColor: colors.leafWash },
  warning: { backgroundColor: colors.amberWash },
  error: { backgroundColor: colors.tomatoWash },
}));

/** A message in the flow of a screen. `children` are its buttons. An error is read out as it appears. */
export function Notice({
  kind = 'info',
  message,
  children,
}: {
  kind?: 'info' | 'warning' | 'error';
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [kind, message]);
  return (
    <View style={[styles.notice, styles[kind]]}>
      <Text role={kind === 'error' ? 'alert' : undefined}>{message}</Text>
      {children}
    </View>
  );
}
