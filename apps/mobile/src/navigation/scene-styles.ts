import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/**
 * A browser keeps a covered screen laid out, though it neither paints it nor lets the focus in.
 * With `display: none`, coming back to a list would style and lay out all of it again.
 */
const inBrowser = {
  scene: { contain: 'strict' },
  covered: { position: 'absolute', inset: 0, zIndex: -1, contentVisibility: 'hidden' },
} as Record<'scene' | 'covered', ViewStyle>;

export const sceneStyles = StyleSheet.create(
  Platform.OS === 'web' ? inBrowser : { scene: {}, covered: { display: 'none' } },
);
