import { loadThreads } from '../archive/pages.ts';
import type { SyncClient } from '../sync/client.ts';
import type { Hit } from './request.ts';

/** Brings the finished threads that best match a search into the view. Fails with a `CallError`. */
export async function loadFinishedMatches(client: SyncClient, ws: string, q: string) {
  const hits = (await client.call('search_threads', { ws, q, statuses: ['finished'] })) as Hit[];
  const threadIds = hits.map((hit) => hit.thread_id);
  await loadThreads(client, threadIds);
}
