import type { ReactElement } from 'react';

/** A phone's navigator hides covered screens and moves the focus by itself. The web sibling does both by hand. */
export const STACK_PRESENTATION: 'transparentModal' | undefined = undefined;

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
