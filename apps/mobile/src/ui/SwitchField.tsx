import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, radius, size, space } from './theme';
import { Touchable } from './Touchable';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole line is the switch, since the system's own is too small a target in a browser. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.words}>
        <Text variant="secondary" weight="medium">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.raised },
}));
