import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Rows } from './rows';
import type { RowsProps } from './rows-props';
import { space } from './tokens';

interface ListProps<Item> extends RowsProps<Item> {
  /** How many items go side by side. One of another type starts a new line. */
  columns?: number;
  columnGap?: keyof typeof space;
}

const styles = StyleSheet.create({
  line: { alignItems: 'stretch' },
  header: { paddingVertical: space.sm },
});

function Grid<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType = () => '',
  columns = 1,
  columnGap = 'xl',
  ...props
}: ListProps<Item>): ReactElement {
  const lines: { item: Item; index: number }[][] = [];
  for (const [index, item] of data.entries()) {
    const line = lines[lines.length - 1];
    if (line && line.length < columns && getItemType(line[0]!.item) === getItemType(item))
      line.push({ item, index });
    else lines.push([{ item, index }]);
  }
  return (
    <Rows
      {...props}
      data={lines}
      keyExtractor={(line) => keyExtractor(line[0]!.item)}
      getItemType={(line) => getItemType(line[0]!.item)}
      renderItem={({ item: line }) => (
        <Row gap={columnGap} style={styles.line}>
          {Array.from({ length: columns }, (_, at) => (
            <Column key={at} grow>
              {line[at] && renderItem(line[at])}
            </Column>
          ))}
        </Row>
      )}
    />
  );
}

/** A list of any length, which draws only the rows near the screen. It fills a `Screen` that has `scroll={false}`. */
export function List<Item>({ columns = 1, columnGap, ...props }: ListProps<Item>): ReactElement {
  return columns > 1 ? <Grid {...props} columns={columns} columnGap={columnGap} /> : <Rows {...props} />;
}

/** Spaces what goes above a list's rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="md" style={styles.header}>
      {children}
    </Column>
  );
}
