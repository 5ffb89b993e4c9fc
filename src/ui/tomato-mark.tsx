import { memo, type ReactElement } from 'react';

import type { FruitColor } from '@/core/domain/vocabulary';

import { Path, Svg } from './svg';
import { fruitColors } from './tokens';
import { TOMATO } from './tomato-shape';

/** The drawn tomato, tinted by a variety's fruit colour. It is red when that is unknown. */
export const TomatoMark = memo(function TomatoMark({
  color,
  size = 36,
}: {
  color?: FruitColor | null;
  size?: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }}>
      <Path d={TOMATO.body} fill={fruitColors[color ?? 'red']} stroke="rgba(60, 20, 10, 0.25)" />
      <Path
        d={color === 'striped' ? TOMATO.stripes : TOMATO.shine}
        fill="none"
        stroke={color === 'striped' ? fruitColors.yellow : 'rgba(255, 255, 255, 0.55)'}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d={TOMATO.calyx} fill={TOMATO.calyxColor} />
    </Svg>
  );
});
