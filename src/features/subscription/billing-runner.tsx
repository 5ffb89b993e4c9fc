import type { ReactElement } from 'react';

export function BillingRunner(): ReactElement | null {
  return null;
}
