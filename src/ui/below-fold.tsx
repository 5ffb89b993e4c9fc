import { type ReactNode, useDeferredValue } from 'react';

/** Content that starts out of sight. It is drawn a moment after the rest, so that it doesn't hold up the screen. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
