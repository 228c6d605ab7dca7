import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { createStyles, radius, size, space } from './theme';
import { Touchable } from './Touchable';

interface UndoChipProps {
  icon: Glyph;
  label: string;
  onUndo: () => void;
}

/** Something that was read out of typed text. One tap says that it was only text. */
export function UndoChip({ icon, label, onUndo }: UndoChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Undo: ${label}`} feedback="fade" onPress={onUndo} style={styles.target}>
      <View style={styles.chip}>
        <Icon icon={icon} color="accent" size={15} />
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          aria-live="polite"
          style={styles.label}
        >
          {label}
        </Text>
        <Icon icon={X} color="accent" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
