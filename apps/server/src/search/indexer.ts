import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import { repeat } from '../repeat.ts';

const everyMs = 1000;

/** Brings a workspace's search index up to date, in one transaction for each batch. */
export async function indexMessages(pool: Pool, workspaceId: string, stopping?: AbortSignal) {
  for (let more = true; more && !stopping?.aborted;) {
    const { rows } = await pool.query<{ more: boolean }>('select app.index_messages($1) as more', [
      workspaceId,
    ]);
    more = rows[0]?.more === true;
  }
}

/** Keeps close behind the senders, so that a search has little left to index first. */
export function startIndexer(pool: Pool, log: Log) {
  const warn = (err: unknown) => log.warn({ err }, 'Could not index messages');
  return repeat(async (stopping) => {
    const behind = await pool
      .query<{ workspace_id: string }>('select workspace_id from app.unindexed_workspaces')
      .catch(warn);
    for (const { workspace_id } of behind?.rows ?? []) {
      await indexMessages(pool, workspace_id, stopping).catch(warn);
    }
    return everyMs;
  });
}
