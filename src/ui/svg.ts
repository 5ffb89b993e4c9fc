export { Circle, G, Line, Path, Polyline, Svg, Text as SvgText } from 'react-native-svg';
