import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';

interface CurrentRowProps extends ViewProps {
  current: boolean;
  tinted?: boolean;
}

/** Goes around a row, and marks it while what it opens is shown beside the list. */
export function CurrentRow({ current, tinted, children, ...view }: CurrentRowProps) {
  const styles = useStyles();
  return (
    <View {...view} style={(current || tinted) && styles.tinted}>
      {children}
      {current && <View style={styles.edge} />}
    </View>
  );
}

/** Says the same to a screen reader, on the row's control. */
export const currentProps = (current: boolean) => ({
  'aria-current': current || undefined,
  accessibilityState: { selected: current },
});

const useStyles = createStyles((colors) => ({
  tinted: { backgroundColor: colors.accentTint },
  edge: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.accent },
}));
