import type { SyncClient } from '../sync/client.ts';
import { importThreads, TASKS_A_BATCH, type Task } from './mutations.ts';
import type { TaskRow } from './task-list.ts';

/** `imported_keys` takes no more. */
const KEYS_A_CALL = 1000;

/** The rows that the workspace does not have yet. Fails with a `CallError`. */
export async function newRows(client: SyncClient, ws: string, rows: TaskRow[]) {
  const known = new Set<string>();
  const asked = rows.map(({ key, sourceId }) => ({ key, source_id: sourceId }));
  while (asked.length > 0) {
    const tasks = asked.splice(0, KEYS_A_CALL);
    for (const key of (await client.call('imported_keys', { ws, tasks })) as string[])
      known.add(key);
  }
  return rows.filter(({ key }) => !known.has(key));
}

/** In batches, between which others can write. After a failure, running it again adds the rest. */
export async function importTasks(
  client: SyncClient,
  workspaceId: string,
  tasks: Partial<Task>[],
  onProgress?: (done: number) => void,
) {
  // Lists show the newest first, so this puts the file's first row on top.
  const waiting = [...tasks].reverse();
  while (waiting.length > 0) {
    const args = importThreads.args.parse({ tasks: waiting.splice(0, TASKS_A_BATCH) });
    await client.request(workspaceId, { name: importThreads.name, args });
    onProgress?.(tasks.length - waiting.length);
  }
}
