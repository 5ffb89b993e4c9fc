import type { ReactElement } from 'react';

export function FreeYearNotice(): ReactElement | null {
  return null;
}
