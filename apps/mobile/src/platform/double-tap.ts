import type { GestureResponderEvent } from 'react-native';
import { tapOf } from './tap';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let first: { x: number; y: number; at: number } | undefined;

/**
 * Whether this press is the second of a double tap. By then the first may have put another screen,
 * sheet or row under the finger, so the two are compared by place, and not by control.
 */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const tap = event && tapOf(event);
  if (!tap) return false;
  if ('clicks' in tap) return tap.clicks === 2;
  const isSecond =
    first !== undefined &&
    tap.at - first.at < WITHIN_MS &&
    Math.hypot(tap.x - first.x, tap.y - first.y) < WITHIN_POINTS;
  if (!isSecond) first = tap;
  return isSecond;
}
