import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../platform/double-tap';

/** A press that leaves the modal open must not take the focus out of it. */
const keepsFocus = { onMouseDown: (event: Event) => event.preventDefault() };

/** What lies around a modal's panel. Goes last, so that the web's focus trap starts in the panel. */
export function Outside({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      {...keepsFocus}
      onPress={(event) => isSecondTap(event) || onPress()}
      style={styles.outside}
    />
  );
}

const styles = StyleSheet.create({ outside: { position: 'absolute', inset: 0, cursor: 'auto' } });
