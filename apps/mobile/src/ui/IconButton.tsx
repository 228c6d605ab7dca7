import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { radius, size, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  label: string;
  color?: ColorName;
  /** An accent disc, for the main action. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  filled,
  style,
  ...rest
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      feedback={filled ? 'fade' : 'shade'}
      style={[styles.button, filled && { backgroundColor: colors.accent }, style]}
      {...rest}
    >
      <Icon icon={icon} color={filled ? 'onAccent' : color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
