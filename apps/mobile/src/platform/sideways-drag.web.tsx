import { useRef } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { SidewaysDragProps } from './sideways-drag';

export { Fragment as GestureRoot } from 'react';

const upAndDownOnly = { touchAction: 'pan-y pinch-zoom' } as ViewStyle;

/** For fingers only: a mouse has the selection and the keys. */
export function SidewaysDrag({ enabled, onMove, onEnd, children }: SidewaysDragProps) {
  const start = useRef<{ x: number; y: number }>(undefined);

  function begin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent, type: unknown) {
    start.current = enabled && type === 'touchstart' ? { x: pageX, y: pageY } : undefined;
    return false;
  }

  function isSideways({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!start.current) return false;
    const [across, down] = [Math.abs(pageX - start.current.x), Math.abs(pageY - start.current.y)];
    if (down > 10 && down * 2 > across) start.current = undefined;
    return start.current !== undefined && across > 12;
  }

  return (
    <View
      onStartShouldSetResponderCapture={(event) =>
        begin(event, Reflect.get(event.nativeEvent, 'type'))
      }
      onMoveShouldSetResponderCapture={isSideways}
      onResponderMove={({ nativeEvent }) =>
        start.current && onMove(nativeEvent.pageX - start.current.x)
      }
      onResponderRelease={() => onEnd(true)}
      onResponderTerminate={() => onEnd(false)}
      style={upAndDownOnly}
    >
      {children}
    </View>
  );
}
