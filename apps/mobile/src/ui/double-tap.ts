import type { GestureResponderEvent } from 'react-native';
import { size } from './theme';

const DOUBLE_TAP_MS = 500;

let last: { at: number; x: number; y: number } | undefined;

/**
 * For controls that make way when they are pressed. The second tap of a double tap is ignored,
 * whichever of them has come under the finger.
 */
export const onSingleTap = (act: () => unknown) => (event: GestureResponderEvent) => {
  // A key press has no place. The event's own time is not delayed by a slow render.
  const [x, y] = [event.nativeEvent?.pageX ?? 0, event.nativeEvent?.pageY ?? 0];
  const at = event.nativeEvent?.timestamp ?? event.timeStamp;
  const isSecond =
    last &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < size.touch / 2;
  if (isSecond) return;
  last = { at, x, y };
  act();
};
