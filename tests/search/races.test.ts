// Indexing runs apart from the stream's lock, so it can meet anything else half done.
import { startIndexer } from '@ttt/server/search/indexer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newTeam, newThread, say, server, sql } from '../database/support.ts';
import { openTransaction } from '../database/transactions.ts';

/** Stands for an indexer that is at work on the workspace. */
async function indexerIn(ws) {
  const indexer = await openTransaction();
  await indexer.query('select from private.search_progress where workspace_id = $1 for update', ws);
  return indexer;
}

test('someone who is removed while their search waits for the index finds nothing', async () => {
  const { ws, admin, member } = await newTeam();
  const thread = await newThread(ws, admin);
  const indexer = await indexerIn(ws);
  await say(ws, admin, thread);
  const search = member.client.rpc('search_threads', { ws, q: 'severance' }).then((reply) => reply);
  await indexer.untilBlocking('search_threads');
  await admin.mutate(ws, 'remove_member', { user_id: member.id });
  await say(ws, admin, thread, 'His severance is 4,000');
  await indexer.commit();
  expect(await search).toMatchObject({ data: null, error: { message: 'not_member' } });
});

test('erasing a workspace does not deadlock with its indexing', async () => {
  const { ws, admin } = await newTeam();
  const threads = [await newThread(ws, admin), await newThread(ws, admin)];
  for (const thread of threads) await say(ws, admin, thread);
  await server.pause();
  onTestFinished(() => server.resume());
  await sql('delete from private.search_entries where workspace_id = $1', ws);
  await sql('update private.search_progress set version = 0 where workspace_id = $1', ws);

  // Halfway through a batch, the indexer holds the threads of the entries that it has written.
  const [indexer, eraser] = [await indexerIn(ws), await openTransaction()];
  await indexer.query('select from threads where id = $1 for key share', threads[1]);
  const erased = eraser.query('select app.erase_workspace($1)', ws).then(eraser.commit);
  await indexer.untilBlocking('erase_workspace');
  await Promise.all([
    indexer.query('select app.index_messages($1)', ws).then(indexer.commit),
    erased,
  ]);
  expect(await sql('select from private.search_entries where workspace_id = $1', ws)).toEqual([]);
});

test('a workspace that is far behind does not keep the others waiting', async () => {
  const teams = [await newTeam(), await newTeam()];
  const threads = await Promise.all(teams.map(({ ws, admin }) => newThread(ws, admin)));
  await server.pause();
  onTestFinished(() => server.resume());
  for (const [at, { ws }] of teams.entries()) {
    await server.sql.query(`
      select app.open_stream('${ws}');
      insert into messages (id, workspace_id, thread_id, seq, author_id, body, private, created_at)
      select gen_random_uuid(), workspace_id, id, seq, created_by, 'word', false, now()
      from threads, generate_series(1, 600) seq where id = '${threads[at]}';
      select app.publish()`);
  }

  const query = vi.spyOn(server.sql, 'query');
  const served = () => query.mock.calls.flatMap(([, values]: unknown[]) => values ?? []);
  const indexer = startIndexer(server.sql, { warn: console.warn } as never);
  onTestFinished(() => indexer.stop());
  await expect.poll(served, { timeout: 10_000 }).toHaveLength(4);
  expect(new Set(served().slice(0, 2)).size).toBe(2);
});
