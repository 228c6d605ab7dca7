import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface SidewaysDragProps {
  /** Names the gesture in tests. */
  id: string;
  enabled: boolean;
  /** How far the finger is from where the drag began; positive is to the right. */
  onMove: (distance: number) => void;
  /** `released` is false when the system took the touch away. */
  onEnd: (released: boolean) => void;
  children: ReactNode;
}

/** Follows a finger that moves sideways, and leaves one that moves up or down to the list. */
export function SidewaysDrag({ id, enabled, onMove, onEnd, children }: SidewaysDragProps) {
  const pan = usePanGesture({
    testID: id,
    enabled,
    disableReanimated: true,
    activeOffsetX: [-12, 12],
    failOffsetY: [-10, 10],
    onUpdate: ({ translationX }) => onMove(translationX),
    onDeactivate: ({ canceled }) => onEnd(!canceled),
  });
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
