import type { Clock } from '../clock.ts';
import { millis } from '../instants.ts';
import type { SyncClient } from '../sync/client.ts';
import type { WireRow } from '../sync/protocol.ts';
import type { View } from '../sync/view.ts';
import { isInView } from '../threads/queries.ts';
import { threads, type Thread } from '../threads/tables.ts';
import { workspaceIds } from '../workspaces/queries.ts';
import { fetchedThreads } from './tables.ts';

/** `latest_messages` takes no more. */
const THREADS_A_CALL = 20;
/** Besides my own threads, the busiest in each workspace are likely to be opened. */
const OTHER_THREADS = 50;
const PAUSE_MS = 300;
const RETRY_MS = 5000;

/** Fetches the latest messages of open threads in the background, for reading offline. Gives `stop`. */
export function fetchAhead(client: SyncClient, clock: Clock): () => void {
  const wanted = client.query((view) => unfetchedThreads(view).slice(0, THREADS_A_CALL));
  let cancel: (() => void) | undefined;
  let stopped = false;

  function schedule(delay = PAUSE_MS) {
    if (!stopped) cancel ??= clock.after(delay, () => void run());
  }

  async function run() {
    const batch = wanted.get();
    let delay = 0;
    if (batch.length > 0)
      await client.addPage(() => latestOf(batch)).catch(() => (delay = RETRY_MS));
    cancel = undefined;
    if (batch.length > 0) schedule(delay);
  }

  async function latestOf(batch: Thread[]): Promise<WireRow[]> {
    const held = batch.filter(({ id }) => client.view.confirmed.get(threads, id));
    const rows = (await client.call('latest_messages', {
      threads: held.map(({ id }) => id),
    })) as WireRow[];
    const marks = held.map(({ id, workspace_id }) => ({ thread_id: id, workspace_id, version: 1 }));
    return [...rows, ...marks.map((row) => ({ table: fetchedThreads.name, row }))];
  }

  const unsubscribe = wanted.subscribe(() => schedule());
  schedule();
  return () => {
    stopped = true;
    unsubscribe();
    cancel?.();
  };
}

function unfetchedThreads(view: View): Thread[] {
  if (view.status().connection !== 'online') return [];
  return workspaceIds(view, view.userId)
    .filter((workspaceId) => view.isLoaded(workspaceId))
    .flatMap((workspaceId) =>
      view.confirmed
        .list(threads, workspaceId)
        .filter(({ status }) => status !== 'finished')
        .map((thread) => ({ thread, at: millis(thread.last_activity_at) }))
        .sort((a, b) => b.at - a.at)
        .filter(({ thread }, place) => place < OTHER_THREADS || isMine(view, thread)),
    )
    .flatMap(({ thread }) => (view.get(fetchedThreads, thread.id) ? [] : thread));
}

const isMine = (view: View, thread: Thread) =>
  (['mine', 'delegated', 'following'] as const).some((name) => isInView(view, thread, name));
