import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, palettes } from './tokens';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[use(SchemeContext)];
}

/** Makes a hook that gives a style sheet in the current theme. Each theme's sheet is built once. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])) as Styles);
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
