import type { ReactElement } from 'react';

export function SyncRunner(): ReactElement | null {
  return null;
}
