import type { ReactElement } from 'react';

export function UploadRunner(): ReactElement | null {
  return null;
}
