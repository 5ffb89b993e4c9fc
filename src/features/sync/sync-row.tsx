import type { ReactElement } from 'react';

export function SyncRow(): ReactElement | null {
  return null;
}
