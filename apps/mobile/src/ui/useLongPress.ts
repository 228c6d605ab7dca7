import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { hapticTick } from '../platform/haptics';

/** `onLongPress` goes on the control, and `around` on a view that holds it. */
export function useLongPress(act: (() => void) | undefined) {
  const held = useRef(false);
  return {
    onLongPress: () => {
      held.current = true;
      hapticTick();
      act?.();
    },
    around: {
      onTouchStart: () => (held.current = false),
      // A browser would follow the lifted finger with a click, on whatever a menu put there.
      onTouchEnd: (event: GestureResponderEvent) => held.current && event.preventDefault(),
    },
  };
}
