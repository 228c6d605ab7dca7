import { randomUUID } from 'node:crypto';
import { withConnection } from '@ttt/server/database/connection';
import { readSqlFolder } from '@ttt/server/database/sql-files';
import { sqlDir } from '@ttt/server/paths';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/cluster.ts';

const [ws, ana, ben, erased, nudged, plain] = Array.from({ length: 6 }, () => randomUUID());
const start = Date.now() - 3_600_000;
const minute = (count: number) => new Date(start + count * 60_000);

test('threads from 0.1.0 lose their deleted messages’ dots and keep their nudges', async () => {
  const database = await createTestDatabase({ empty: true });
  onTestFinished(database.drop);
  const migrations = readSqlFolder(sqlDir, 'migrations');
  const conversion = migrations.findIndex(({ name }) => name.endsWith('_unread_and_nudges.sql'));

  await withConnection(database.url, async (db) => {
    await db.query('create schema if not exists private');
    for (const { text } of migrations.slice(0, conversion)) await db.query(text);
    await db.query('insert into private.streams (id, version) values ($1, 7)', [ws]);
    await db.query(`insert into workspaces values ($1, 'Ops', $2, now(), 1)`, [ws, ana]);
    // Ana started each at minute 0, Ben wrote at minute 1, and Ana at minute 2.
    for (const id of [erased, nudged, plain]) {
      await db.query(
        `insert into threads (id, workspace_id, subject, created_by, assignee_id, last_actor_id, created_at,
           status_changed_at, others_activity_at, last_activity_at, nudged_at, version)
         values ($1, $2, 'Quote', $3, $4, $3, $5, $5, $6, $7, $8, 7)`,
        [id, ws, ana, ben, minute(0), minute(1), minute(2), id === nudged ? minute(2) : null],
      );
      await db.query(
        `insert into messages (id, workspace_id, thread_id, seq, author_id, created_at, deleted, event, body, private, version)
         values (gen_random_uuid(), $1, $2, 1, $3, $4, false, null, 'Hi', false, 5),
           (gen_random_uuid(), $1, $2, 2, $5, $6, $7, $8, '', false, 6)`,
        [
          ws,
          id,
          ben,
          minute(1),
          ana,
          minute(2),
          id === erased,
          id === nudged ? { type: 'nudge', user_id: ben } : null,
        ],
      );
    }

    await db.query(migrations[conversion].text);
    const thread = async (id) =>
      (await db.query('select * from threads where id = $1', [id])).rows[0];
    expect(await thread(erased)).toMatchObject({
      last_activity_at: minute(2),
      last_actor_id: ben,
      undeleted_activity_at: minute(1),
      others_activity_at: minute(0),
    });
    const { nudges } = await thread(nudged);
    expect(nudges.map(({ user_id, nudged_at }) => [user_id, new Date(nudged_at)])).toEqual([
      [ben, minute(2)],
    ]);

    // Devices pull what is newer than their cursor.
    const { rows } = await db.query(
      `select array_agg(threads.version::int order by threads.version) as versions, max(streams.version)::int as head
       from threads, private.streams`,
    );
    expect(rows).toEqual([{ versions: [7, 8, 9], head: 9 }]);
  });
});
