import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { scalable, serifFamily } from './text-size';
import { themedStyles } from './theme';

function type(size: number, leading: number, more: TextStyle = {}, mostScale?: number): TextStyle {
  return {
    fontSize: scalable(size, mostScale),
    lineHeight: scalable(leading, mostScale),
    fontVariant: ['tabular-nums'],
    flexShrink: 1,
    ...more,
  };
}

/** A screen's header doesn't scroll, so it stops growing before it crowds out what does. */
export const HEADER_SCALE = 1.6;

const serif = { fontFamily: serifFamily };

export const typeStyles = {
  display: type(34, 42, serif),
  title: type(26, 32, serif, HEADER_SCALE),
  subtitle: type(14, 19, {}, HEADER_SCALE),
  figure: type(24, 30, serif),
  heading: type(19, 25, serif),
  body: type(16, 22),
  strong: type(16, 22, { fontWeight: '600' }),
  label: type(14, 19, { fontWeight: '600' }),
  caption: type(14, 19),
  small: type(12, 16, { fontWeight: '600' }),
};

export type Tone = 'ink' | 'muted' | 'tomato' | 'onTomato' | 'leaf' | 'amber' | 'paper';

const useStyles = themedStyles(({ ink, muted, tomato, onTomato, leaf, amber, paper }) => ({
  ...typeStyles,
  ink: { color: ink },
  muted: { color: muted },
  tomato: { color: tomato },
  onTomato: { color: onTomato },
  leaf: { color: leaf },
  amber: { color: amber },
  paper: { color: paper },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeStyles;
  tone?: Tone;
  align?: 'center' | 'right';
}

const HEADING_LEVELS: Partial<Record<keyof typeof typeStyles, number>> = { title: 1, heading: 2 };

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }: TextProps): ReactElement {
  const styles = useStyles();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles[variant], styles[tone], align && styles[align], style]}
    />
  );
}
