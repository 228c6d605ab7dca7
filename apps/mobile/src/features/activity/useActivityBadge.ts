import { unreadActivityCount } from '@ttt/core/activity/queries';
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
    tabBarAccessibilityLabel: `Activity, ${count} unread`,
  };
}
