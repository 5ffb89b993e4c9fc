import type { ReactElement } from 'react';

import type { PlantDetail } from '@/core/queries/plants';

export function PlantPhotos(_props: { plant: PlantDetail }): ReactElement | null {
  return null;
}
