import type { ViewStyle } from 'react-native';
import { radius, space, type Colors } from './theme';

/** The frame that rows of threads, Activity and search results share. */
export const rowStyle = (colors: Colors): ViewStyle => ({
  flexDirection: 'row',
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderBottomWidth: 1,
  borderBottomColor: colors.line,
});

/** In the row's margin, level with the middle of its avatar. */
export const unreadDotStyle = (colors: Colors): ViewStyle => ({
  position: 'absolute',
  top: space.md + 16,
  left: space.xs,
  width: space.sm,
  height: space.sm,
  borderRadius: radius.full,
  backgroundColor: colors.accent,
});
