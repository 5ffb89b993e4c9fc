import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '@/core/domain/numbers';
import { GRAMS_PER, type WeightUnit } from '@/core/domain/weight';

import { G, Line, Svg, SvgText } from '../svg';
import { Text } from '../text';
import { useColors } from '../theme';
import { space, WEB_SANS } from '../tokens';

export type Scale = ScaleLinear<number, number>;

const HEIGHT = 200;
const MARGIN = { top: 16, right: 18, bottom: 24, left: 40 };

export const AXIS_FONT = {
  fontSize: 12,
  fontFamily: Platform.OS === 'web' ? WEB_SANS : undefined,
};

/** The unit that keeps an axis of weights in short numbers. */
export function axisUnit(mostGrams: number, unit: WeightUnit): { symbol: string; grams: number } {
  const symbol = unit === 'lb/oz' ? 'lb' : unit === 'kg' || mostGrams >= 2000 ? 'kg' : 'g';
  return { symbol, grams: GRAMS_PER[symbol] };
}

interface Axis {
  title: string;
  domain: [number, number];
}

interface PlotProps {
  /** The chart in words, for those who can't see it. */
  summary: string;
  /** Without `label`, the ticks are round numbers. With it, they are whole ones, and it names them. */
  x: Axis & { label?: (value: number) => string };
  y: Axis;
  children: (x: Scale, y: Scale) => ReactNode;
}

/** The axes, titles and rules that every chart has. */
export function Plot({ summary, x, y, children }: PlotProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width - 2 * space.lg, 480));
  const across = scaleLinear(x.domain, [MARGIN.left, width - MARGIN.right]);
  const up = scaleLinear(y.domain, [HEIGHT - MARGIN.bottom, MARGIN.top]).nice(4);
  const xTicks = across.ticks(Math.floor(width / 80)).filter((tick) => !x.label || Number.isInteger(tick));
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <Text variant="small" tone="muted">
        {y.title}
      </Text>
      <Svg width="100%" height={HEIGHT}>
        {up.ticks(4).map((tick, index) => (
          <G key={tick}>
            <Line
              x1={MARGIN.left}
              x2={width - MARGIN.right}
              y1={up(tick)}
              y2={up(tick)}
              stroke={index === 0 ? colors.outline : colors.rule}
            />
            <SvgText {...AXIS_FONT} x={MARGIN.left - 6} y={up(tick) + 4} textAnchor="end" fill={colors.muted}>
              {formatNumber(tick, 2)}
            </SvgText>
          </G>
        ))}
        {xTicks.map((tick) => (
          <SvgText
            key={tick}
            {...AXIS_FONT}
            x={across(tick)}
            y={HEIGHT - 6}
            textAnchor="middle"
            fill={colors.muted}
          >
            {x.label?.(tick) ?? formatNumber(tick, 2)}
          </SvgText>
        ))}
        {children(across, up)}
      </Svg>
      <Text variant="small" tone="muted" align="right">
        {x.title}
      </Text>
    </View>
  );
}
