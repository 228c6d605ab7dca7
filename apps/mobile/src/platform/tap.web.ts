import type { GestureResponderEvent } from 'react-native';
import type { Tap } from './tap';

// Safari calls every click a mouse's, and does not count a finger's taps.
let byMouse = false;
addEventListener('pointerdown', ({ pointerType }) => (byMouse = pointerType === 'mouse'), true);

export function tapOf({ nativeEvent }: GestureResponderEvent): Tap {
  if (!(nativeEvent instanceof MouseEvent) || nativeEvent.detail === 0) return undefined;
  const { detail, pageX, pageY, timeStamp } = nativeEvent;
  return byMouse ? { clicks: detail } : { x: pageX, y: pageY, at: timeStamp };
}
