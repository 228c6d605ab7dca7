import { instant, millis } from '../instants.ts';
import { unbrokenRun } from '../messages/queries.ts';
import { change, type SyncClient } from '../sync/client.ts';
import { threads, type Thread } from '../threads/tables.ts';
import { markRead, setFollow } from './mutations.ts';
import { isUnread, readUpTo } from './queries.ts';
import type { FollowState } from './tables.ts';

/**
 * Call while the end of a thread is on screen, as often as convenient. It marks what the device
 * holds as read, by the server's times, and does nothing when that is no news.
 */
export async function markThreadRead(client: SyncClient, threadId: string) {
  const { view } = client;
  const thread = view.confirmed.get(threads, threadId);
  if (!thread || !isUnread(view, thread)) return;
  const newest = unbrokenRun(view.confirmed, threadId).at(-1) ?? thread;
  const seen = Math.min(millis(newest.created_at), millis(thread.last_activity_at));
  if (seen <= readUpTo(view, thread)) return;
  await client.mutate(
    thread.workspace_id,
    change(markRead, { thread_id: threadId, seen: instant(seen) }),
  );
}

export const changeFollow = (client: SyncClient, thread: Thread, follow: FollowState) =>
  client.mutate(thread.workspace_id, change(setFollow, { thread_id: thread.id, follow }));
