import type { ReactElement } from 'react';

import type { FruitColor } from '@/core/domain/vocabulary';
import { TomatoMark } from '@/ui/tomato-mark';

/** What stands for a plant in a list. */
export function PlantPicture({
  fruitColor,
  size = 44,
}: {
  photoId: string | null;
  fruitColor: FruitColor | null;
  size?: number;
}): ReactElement {
  return <TomatoMark color={fruitColor} size={size} />;
}
