// A browser's own elements take the same props, and skip the layers that react-native-svg puts around each.
export const Circle = 'circle';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Svg = 'svg';
export const SvgText = 'text';
