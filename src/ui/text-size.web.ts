import { SERIF } from './tokens';

export const serifFamily = `${SERIF}, Georgia, serif`;

/** In rem, which react-native-web passes through, so that text follows the browser's font size. */
export function scalable(points: number, mostScale?: number): number {
  const size = `${points / 16}rem`;
  return (mostScale ? `min(${size}, ${points * mostScale}px)` : size) as unknown as number;
}

// Read once: asking for a computed style while rendering forces a layout.
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return textScale;
}
