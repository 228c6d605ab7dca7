import { byDueDay } from '../due/queries.ts';
import { millis } from '../instants.ts';
import { flaggedFrom, isFollowing, isUnread } from '../reads/queries.ts';
import { isSnoozed, returnedAt } from '../snooze/queries.ts';
import type { View } from '../sync/view.ts';
import { isDelegatedBy } from '../turns/queries.ts';
import { threads, type Status, type Thread } from './tables.ts';

export const inboxViews = ['mine', 'delegated', 'following', 'everyone'] as const;
export type InboxView = (typeof inboxViews)[number];

/** `open` is everything but finished. */
export const statusFilters = ['open', 'in_progress', 'resolved', 'finished', 'all'] as const;
export type StatusFilter = (typeof statusFilters)[number];

export type ThreadSort = 'activity' | 'due';

export interface ThreadFilter {
  workspaceId: string;
  view: InboxView;
  status: StatusFilter;
  assigneeId?: string;
  /** Only for open threads: pages of finished ones do not go by it. */
  creatorId?: string;
  sort?: ThreadSort;
  /** Leaves out what is snoozed at this time, and lifts what has just come back. */
  awakeAt?: number;
}

export interface ThreadListItem {
  id: string;
  thread: Thread;
  unread: boolean;
}

export const threadById = (view: View, threadId: string) => view.get(threads, threadId);

/**
 * By last activity unless sorted otherwise, and with waiting sign-offs leading Delegated. Finished
 * threads are those at hand; see `archive/pages`.
 */
export function listThreads(view: View, filter: ThreadFilter): ThreadListItem[] {
  const { awakeAt } = filter;
  const leads = ({ status }: Thread) =>
    Number(filter.view === 'delegated' && status === 'resolved');
  return view
    .list(threads, filter.workspaceId)
    .filter(
      (thread) =>
        passes(thread.status, filter.status) &&
        (!filter.assigneeId || thread.assignee_id === filter.assigneeId) &&
        (!filter.creatorId || thread.created_by === filter.creatorId) &&
        (awakeAt === undefined || !isSnoozed(view, thread, awakeAt)) &&
        isInView(view, thread, filter.view),
    )
    .map((thread) => ({
      thread,
      at: Math.max(
        millis(thread.last_activity_at),
        awakeAt ? returnedAt(view, thread, awakeAt) : 0,
      ),
    }))
    .sort(
      (a, b) =>
        leads(b.thread) - leads(a.thread) ||
        (filter.sort === 'due' && byDueDay(a.thread, b.thread)) ||
        b.at - a.at ||
        (a.thread.id < b.thread.id ? 1 : -1),
    )
    .map(({ thread }) => ({
      id: thread.id,
      thread,
      unread: isUnread(view, thread) || flaggedFrom(view, thread) > 0,
    }));
}

/** The open threads that I follow and have not caught up with, or marked unread. None is snoozed. */
export const unreadCount = (view: View, workspaceId: string, now = Date.now()) =>
  view
    .list(threads, workspaceId)
    .filter(
      (thread) =>
        thread.status !== 'finished' &&
        !isSnoozed(view, thread, now) &&
        ((isFollowing(view, thread) && isUnread(view, thread)) || flaggedFrom(view, thread) > 0),
    ).length;

export const passes = (status: Status, filter: StatusFilter) =>
  filter === 'all' || filter === status || (filter === 'open' && status !== 'finished');

/** `finished_threads` in SQL selects the same way. */
export function isInView(view: View, thread: Thread, inboxView: InboxView): boolean {
  switch (inboxView) {
    case 'mine':
      return thread.assignee_id === view.userId;
    case 'delegated':
      return isDelegatedBy(thread, view.userId);
    case 'following':
      return isFollowing(view, thread);
    case 'everyone':
      return true;
  }
}
