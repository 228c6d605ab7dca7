import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../platform/double-tap';

/** The web's focus trap would stop at a `tabIndex` of -1, and a press would take the focus away. */
const neverFocused: object = {
  tabIndex: null,
  onMouseDown: (event: Event) => event.preventDefault(),
};

/** What lies around a modal's panel. */
export function Outside({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      {...neverFocused}
      onPress={(event) => isSecondTap(event) || onPress()}
      style={styles.outside}
    />
  );
}

const styles = StyleSheet.create({ outside: { position: 'absolute', inset: 0, cursor: 'auto' } });
