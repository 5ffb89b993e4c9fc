import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { RowsProps } from './rows-props';
import { LIST_PADDING } from './tokens';

/** Two or three rows. Each row drawn ahead is drawn again at every keystroke of a search. */
const DRAW_AHEAD = 150;
const NO_ANCHOR = { disabled: true };

export function Rows<Item>({ rowHeight: _measured, ...props }: RowsProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={LIST_PADDING}
      drawDistance={DRAW_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Left on, a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}
