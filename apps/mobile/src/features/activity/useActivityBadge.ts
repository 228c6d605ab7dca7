import { unreadActivityCount } from '@ttt/core/activity/queries';
import { Platform } from 'react-native';
import { space, useColors } from '../../ui/theme';
import { useQuery } from '../sync/useQuery';
import { useWorkspace } from '../workspaces/useWorkspace';

/** The Activity tab's options that show how many entries are unread. */
export function useActivityBadge() {
  const colors = useColors();
  const count = useQuery(unreadActivityCount, useWorkspace().id);
  if (count === 0) return {};
  return {
    tabBarBadge: count > 99 ? '99+' : count,
    tabBarBadgeStyle: {
      backgroundColor: colors.accent,
      color: colors.onAccent,
      end: -space.sm,
      fontSize: 11,
    },
    // In a browser the name must be what the tab shows, in that order.
    tabBarAccessibilityLabel: Platform.OS === 'web' ? undefined : `Activity, ${count} unread`,
  };
}
