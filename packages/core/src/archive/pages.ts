import { loadPage, loadRows, type PagePlace } from '../pages.ts';
import type { SyncClient } from '../sync/client.ts';
import type { ThreadFilter } from '../threads/queries.ts';
import { ARCHIVE_SHELF, threads } from '../threads/tables.ts';

/** `threads_by_id` takes no more. */
const THREADS_A_CALL = 200;

/**
 * Brings a page of finished threads into the view, after those that the device holds. Gives where
 * the next page starts, or null at the end; fails with a `CallError`.
 */
export async function loadFinishedThreads(
  client: SyncClient,
  { workspaceId, view, assigneeId }: Omit<ThreadFilter, 'status'>,
  place?: PagePlace,
): Promise<PagePlace | null> {
  await client.loadShelf(ARCHIVE_SHELF);
  return loadPage(client, 'finished_threads', {
    ws: workspaceId,
    view,
    assignee: assigneeId,
    ...place,
  });
}

/** Brings these threads into the view if I can see them, asking the server only for those it lacks. */
export async function loadThreads(client: SyncClient, threadIds: string[]) {
  const missing = () => threadIds.filter((id) => !client.view.get(threads, id));
  if (missing().length > 0) await client.loadShelf(ARCHIVE_SHELF);
  for (const wanted = missing(); wanted.length > 0;) {
    const ids = wanted.splice(0, THREADS_A_CALL);
    await loadRows(client, 'threads_by_id', { ids });
  }
}
