import type { Draft } from '../sync/mutation.ts';
import type { Thread } from '../threads/tables.ts';
import { threadReads, type ThreadRead } from './tables.ts';

export const readOf = (draft: Draft, thread: Thread, userId: string): ThreadRead =>
  draft.get(threadReads, thread.id) ?? {
    thread_id: thread.id,
    user_id: userId,
    workspace_id: thread.workspace_id,
    last_read_at: null,
    unread_from: null,
    snoozed_until: null,
    snoozed_after: null,
    follow: 'none',
    archived: thread.status === 'finished',
    version: 0,
  };

/** Predicts `app.follow` for the signed-in user. */
export function follow(draft: Draft, thread: Thread, userId: string) {
  const read = readOf(draft, thread, userId);
  if (read.follow === 'none') draft.put(threadReads, { ...read, follow: 'following' });
}
