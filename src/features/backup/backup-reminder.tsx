import type { ReactElement } from 'react';

export function BackupReminder(): ReactElement | null {
  return null;
}
