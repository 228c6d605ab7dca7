import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../platform/double-tap';

/** What lies around a modal's panel. Goes last, so that the web's focus trap starts in the panel. */
export function Outside({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(event) => isSecondTap(event) || onPress()}
      style={styles.outside}
    />
  );
}

const styles = StyleSheet.create({ outside: { position: 'absolute', inset: 0, cursor: 'auto' } });
