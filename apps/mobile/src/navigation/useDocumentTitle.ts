import type { DocumentTitleOptions } from '@react-navigation/native';
import { unreadCount } from '@ttt/core/threads/queries';
import { useQuery } from '../features/sync/useQuery';
import { useCurrentWorkspace } from '../features/workspaces/current-workspace';
import { useSnoozeClock } from '../features/snooze/useSnoozeClock';

/** The browser tab's title, led by the count that the sidebar shows beside Inbox. */
export function useDocumentTitle(): DocumentTitleOptions {
  const unread = useQuery(unreadCount, useCurrentWorkspace().currentId ?? '', useSnoozeClock());
  const count = unread > 0 ? `(${unread}) ` : '';
  return {
    formatter: (options, route) => `${count}${options?.title ?? route?.name} · Team Task Threads`,
  };
}
