import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface DoneHeadingProps {
  count: string;
  open: boolean;
  onPress: () => void;
}

export function DoneHeading({ count, open, onPress }: DoneHeadingProps) {
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={styles.heading}>
      <Text variant="caption" weight="semibold" color="muted">
        Done ({count})
      </Text>
      <Icon icon={open ? ChevronUp : ChevronDown} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
  },
});
