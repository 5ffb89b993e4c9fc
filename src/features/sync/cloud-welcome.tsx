import type { ReactElement } from 'react';

export function CloudWelcome(): ReactElement | null {
  return null;
}
