import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Card } from './section';
import { Text } from './text';
import { space } from './tokens';

export interface Stat {
  label: string;
  value: string;
  /** What stands behind the figure, or what it leaves out. */
  note?: string | null;
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flexGrow: 1, maxWidth: '100%', gap: 0, padding: space.md },
});

/** Big figures on cards, which wrap to fit. Each reads out as "label: value". */
export function Stats({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {stats.map(({ label, value, note }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}${note ? `, ${note}` : ''}`}
          style={styles.card}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          {note ? (
            <Text variant="small" tone="amber">
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}
