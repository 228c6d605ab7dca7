// Stands in for Lucide's icon maker on the web. A browser needs no react-native-svg, nor every
// attribute repeated on each shape. It takes only the props that `ui/Icon` gives.
import { createElement } from 'react';

const STROKES = {
  fill: 'none',
  stroke: 'currentColor',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

export default function createLucideIcon({ node, size: side }) {
  const frame = { ...STROKES, viewBox: `0 0 ${side} ${side}`, 'aria-hidden': true };
  const shapes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return ({ color, size, style }) =>
    createElement('svg', { ...frame, width: size, height: size, color, style }, shapes);
}
