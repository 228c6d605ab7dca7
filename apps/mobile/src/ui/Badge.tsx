import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A small tinted fact, such as a status or a count. For one that can be tapped, see `Pill`. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});
