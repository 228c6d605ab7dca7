import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { keyCaps } from './shortcut-table';

export function KeyCaps({ keys }: { keys: string }) {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {keyCaps(keys).flatMap((cap, index) => [
        index > 0 && keys.includes(' ') && (
          <Text key="then" variant="caption" color="muted">
            then
          </Text>
        ),
        <Text
          key={cap}
          variant="caption"
          weight="medium"
          color="neutral"
          centered
          style={styles.cap}
        >
          {cap}
        </Text>,
      ])}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  keys: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cap: {
    minWidth: 22,
    paddingHorizontal: space.xs + 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 5,
    backgroundColor: colors.surface,
  },
}));
