import { millis } from '../instants.ts';
import { isFollowing, isUnread } from '../reads/queries.ts';
import type { View } from '../sync/view.ts';
import { threads, type Status, type Thread } from './tables.ts';

export const inboxViews = ['mine', 'delegated', 'following', 'everyone'] as const;
export type InboxView = (typeof inboxViews)[number];

/** `open` is everything but finished. */
export const statusFilters = ['open', 'in_progress', 'resolved', 'finished', 'all'] as const;
export type StatusFilter = (typeof statusFilters)[number];

export interface ThreadFilter {
  workspaceId: string;
  view: InboxView;
  status: StatusFilter;
  assigneeId?: string;
}

export interface ThreadListItem {
  id: string;
  thread: Thread;
  unread: boolean;
}

export const threadById = (view: View, threadId: string) => view.get(threads, threadId);

/** By last activity. Finished threads are those at hand; see `archive/pages`. */
export function listThreads(view: View, filter: ThreadFilter): ThreadListItem[] {
  return view
    .list(threads, filter.workspaceId)
    .filter(
      (thread) =>
        passes(thread.status, filter.status) &&
        (!filter.assigneeId || thread.assignee_id === filter.assigneeId) &&
        isInView(view, thread, filter.view),
    )
    .map((thread) => ({ thread, at: millis(thread.last_activity_at) }))
    .sort((a, b) => b.at - a.at || (a.thread.id < b.thread.id ? 1 : -1))
    .map(({ thread }) => ({ id: thread.id, thread, unread: isUnread(view, thread) }));
}

/** The open threads that I follow and have not caught up with. */
export const unreadCount = (view: View, workspaceId: string) =>
  view
    .list(threads, workspaceId)
    .filter(
      (thread) =>
        thread.status !== 'finished' && isFollowing(view, thread) && isUnread(view, thread),
    ).length;

export const passes = (status: Status, filter: StatusFilter) =>
  filter === 'all' || filter === status || (filter === 'open' && status !== 'finished');

/** `finished_threads` in SQL selects the same way. */
export function isInView(view: View, thread: Thread, inboxView: InboxView): boolean {
  switch (inboxView) {
    case 'mine':
      return thread.assignee_id === view.userId;
    case 'delegated':
      return thread.created_by === view.userId && thread.assignee_id !== view.userId;
    case 'following':
      return isFollowing(view, thread);
    case 'everyone':
      return true;
  }
}
