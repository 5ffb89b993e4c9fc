import type { ReactElement } from 'react';

export interface RowsProps<Item> {
  data: readonly Item[];
  /** A row's components may be given another item later, so what they hold in state needs a `key`. */
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  /** About how tall a row is, where that is far from a `ListRow`. It sets how many are drawn at first. */
  rowHeight?: number;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
}
