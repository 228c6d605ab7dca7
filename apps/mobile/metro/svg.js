// Stands in for react-native-svg on the web, where only Lucide's icons use it: these are all that
// they draw with, and a browser has them as they are.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Rect = 'rect';
