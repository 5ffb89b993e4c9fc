import { useWindowDimensions } from 'react-native';

import { SERIF } from './tokens';

export const serifFamily: string = SERIF;

/** A font size or line height that follows the grower's text size. A phone scales text by itself. */
export function scalable(points: number, _mostScale?: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
