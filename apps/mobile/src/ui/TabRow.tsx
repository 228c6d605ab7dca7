import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createStyles, size, space } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface TabRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The underlined views of one screen. */
export function TabRow<Value>({ label, options, value, onChange }: TabRowProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={selected}
              feedback="fade"
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.tab, selected && styles.selected]}>
                <Text variant="secondary" weight="medium" color={selected ? 'text' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: { flexDirection: 'row', paddingHorizontal: space.lg - 10 },
  target: { paddingHorizontal: 10 },
  tab: {
    minHeight: size.touch,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
}));
