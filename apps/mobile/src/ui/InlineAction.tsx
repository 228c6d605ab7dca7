import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { size, space, type ColorName } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

/** The word that ends a banner or a toast, such as Retry or Undo. */
export function InlineAction({ label, onPress, color }: Action & { color: ColorName }) {
  return (
    <Touchable feedback="fade" onPress={() => onPress()} style={styles.action}>
      <Text variant="secondary" weight="semibold" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingLeft: space.xs,
  },
});
