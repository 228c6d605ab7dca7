import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, size, space, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'neutralTint', ink: 'text' },
  danger: { fill: 'danger', ink: 'onAccent' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For a button inside a row or a header. */
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  compact,
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = variants[variant];
  return (
    <Touchable
      feedback={fill ? 'fade' : 'shade'}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} size={18} />}
      <Text
        variant={compact ? 'secondary' : 'body'}
        weight="semibold"
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
