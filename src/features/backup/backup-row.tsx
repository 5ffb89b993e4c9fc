import type { ReactElement } from 'react';

export function BackupRow(): ReactElement | null {
  return null;
}
