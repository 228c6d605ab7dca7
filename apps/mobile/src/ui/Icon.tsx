import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** The default export of `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ icon: Shape, color = 'muted', size = 20 }: IconProps) {
  return (
    <View aria-hidden style={styles.icon}>
      <Shape color={useColors()[color]} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({ icon: { pointerEvents: 'none' } });
