import { unreadCount } from '@ttt/core/threads/queries';
import { useEffect } from 'react';
import { useSnoozeClock } from '../features/snooze/useSnoozeClock';
import { useQuery } from '../features/sync/useQuery';
import { useCurrentWorkspace } from '../features/workspaces/current-workspace';
import { useDrawn } from '../ui/useDrawn';
import type { DocumentTitleProps } from './DocumentTitle';

/**
 * The browser tab's title, led by the count that the sidebar shows beside Inbox. As an option of
 * the navigation container, each change of that count would render the container again.
 */
export function DocumentTitle({ navigation }: DocumentTitleProps) {
  const { currentId } = useCurrentWorkspace();
  const unread = useQuery(unreadCount, (useDrawn() && currentId) || '', useSnoozeClock());
  useEffect(() => {
    function show() {
      const { title }: { title?: string } = navigation.getCurrentOptions() ?? {};
      const count = unread > 0 ? `(${unread}) ` : '';
      document.title = `${count}${title ?? navigation.getCurrentRoute()?.name} · Team Task Threads`;
    }
    show();
    return navigation.addListener('options', show);
  }, [navigation, unread]);
  return null;
}
