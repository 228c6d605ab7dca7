import { useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '../platform/double-tap';
import { InLabelledControl } from './spoken';
import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `shade` suits what has no fill of its own, such as a row; `fade` suits the rest. */
  feedback?: 'shade' | 'fade';
  /** Takes both taps of a double tap, as a control that steps through something should. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. The web's focus ring is in public/index.html. */
export function Touchable(props: TouchableProps) {
  const { feedback = 'shade', repeats, onPress, style, children, ...rest } = props;
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={onPress && ((event) => (repeats || !isSecondTap(event)) && onPress(event))}
      {...rest}
      style={({ pressed }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        rest.disabled && styles.disabled,
      ]}
    >
      {Platform.OS === 'web' && rest['aria-label'] ? (
        <InLabelledControl value>{children}</InLabelledControl>
      ) : (
        children
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  shadeHovered: { backgroundColor: colors.highlight },
  shadePressed: { backgroundColor: colors.line },
  fadeHovered: { opacity: 0.93 },
  fadePressed: { opacity: 0.68 },
  disabled: { opacity: 0.5 },
}));
