import type { GestureResponderEvent } from 'react-native';

/** A finger's place and time, or a mouse's own count. Nothing for a key or a screen reader. */
export type Tap = { x: number; y: number; at: number } | { clicks: number } | undefined;

export function tapOf({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): Tap {
  return pageX ? { x: pageX, y: pageY, at: timestamp } : undefined;
}
