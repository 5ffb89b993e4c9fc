import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from './text';
import { useColors } from './theme';

export type IconShape = LucideIcon;

/** Decoration only: the control around it carries the label. */
export function Icon({
  shape: Shape,
  tone = 'ink',
  size = 22,
}: {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Shape aria-hidden color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} />;
}
