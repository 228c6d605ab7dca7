import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { useCommand } from '../keyboard/commands';
import { useThreadChanges } from './useThreadChanges';

interface SelectionBarProps {
  ids: string[];
  onSelectAll: () => void;
  onClear: () => void;
}

/** Goes under a list, where it moves no row, and covers the + button. */
export function SelectionBar({ ids, onSelectAll, onClear }: SelectionBarProps) {
  const styles = useStyles();
  const { sheet, chooseStatus, chooseAssignee } = useThreadChanges(ids, { onChanged: onClear });
  useCommand('clearSelection', onClear);
  return (
    <View role="toolbar" aria-label="Selected threads" style={styles.bar}>
      <IconButton icon={X} label="Clear selection" color="muted" onPress={onClear} />
      <Text variant="caption" weight="semibold" aria-live="polite" style={styles.count}>
        {ids.length} selected
      </Text>
      <IconButton icon={ListChecks} label="Select all" color="muted" onPress={onSelectAll} />
      <Button label="Status" variant="secondary" compact onPress={chooseStatus} />
      <Button
        label="Assign"
        variant="secondary"
        compact
        onPress={chooseAssignee}
        style={styles.last}
      />
      {sheet}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    zIndex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  count: { flex: 1 },
  last: { marginLeft: space.sm },
}));
