import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { space } from './tokens';

const CONTENT = { paddingHorizontal: space.lg, paddingBottom: space.xl };
/** Two or three rows. Each row drawn ahead is drawn again at every keystroke of a search. */
const DRAW_AHEAD = 150;
const NO_ANCHOR = { disabled: true };

/** A list of any length, which draws only the rows near the screen. It fills a `Screen` that has `scroll={false}`. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={CONTENT}
      drawDistance={DRAW_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Left on, a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}

/** Spaces what goes above a list's rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="md" style={{ paddingVertical: space.sm }}>
      {children}
    </Column>
  );
}
