import type { ReactElement } from 'react';

import type { PlantDetail } from '@/core/queries/plants';

export function PlantTimeline(_props: { plant: PlantDetail }): ReactElement | null {
  return null;
}
