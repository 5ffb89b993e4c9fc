import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius } from './tokens';

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.sunken, overflow: 'hidden' },
  fill: { height: 8, backgroundColor: colors.leaf },
}));

export function Progress({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}
