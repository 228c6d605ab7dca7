import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, floating, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function JumpToLatest({ hasNew, onPress }: { hasNew: boolean; onPress: () => void }) {
  const color = hasNew ? 'accent' : 'text';
  return (
    <Touchable feedback="fade" onPress={onPress} style={useStyles().button}>
      <Icon icon={ArrowDown} color={color} size={16} />
      <Text variant="caption" weight="semibold" color={color}>
        {hasNew ? 'New messages' : 'Jump to latest'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
    ...floating,
  },
}));
