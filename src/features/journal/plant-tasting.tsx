import type { ReactElement } from 'react';

import type { PlantDetail } from '@/core/queries/plants';

export function PlantTasting(_props: { plant: PlantDetail }): ReactElement | null {
  return null;
}
