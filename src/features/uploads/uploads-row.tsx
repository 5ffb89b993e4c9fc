import type { ReactElement } from 'react';

export function UploadsRow(): ReactElement | null {
  return null;
}
