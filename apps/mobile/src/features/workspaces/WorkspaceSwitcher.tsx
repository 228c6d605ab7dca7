import { useNavigation } from '@react-navigation/native';
import type { View as Data } from '@ttt/core/sync/view';
import { unreadCount } from '@ttt/core/threads/queries';
import { workspaceIds } from '@ttt/core/workspaces/queries';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSnoozeClock } from '../snooze/useSnoozeClock';
import { useQuery } from '../sync/useQuery';
import { useWorkspace } from './useWorkspace';

const hasUnreadElsewhere = (data: Data, here: string, now: number) =>
  workspaceIds(data, data.userId).some((id) => id !== here && unreadCount(data, id, now) > 0);

export function WorkspaceSwitcher() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name } = useWorkspace();
  const unread = useQuery(hasUnreadElsewhere, id, useSnoozeClock());
  return (
    <Touchable
      aria-label={`${name}. Switch workspace${unread ? '; another has unread threads' : ''}`}
      feedback="fade"
      onPress={() => navigation.navigate('Workspaces')}
      style={styles.switcher}
    >
      <Text variant="caption" weight="semibold" color="muted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon icon={ChevronDown} size={14} />
      {unread && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  switcher: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
  },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
}));
