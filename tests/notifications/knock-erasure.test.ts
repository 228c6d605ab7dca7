import { afterAll, expect, test } from 'vitest';
import { newTeam, newThread, server, sql } from '../database/support.ts';
import { startKnock } from '../support/push-providers.ts';

const knock = await startKnock();
afterAll(knock.stop);

const waiting = () => sql(`select from private.jobs where kind = 'erase_knock_user'`);
const deleteAccount = ({ id }) =>
  server.database.asOwner((db) => db.query('select app.delete_account($1)', [id]));

test('deleting an account erases it at Knock, where Knock is used', async () => {
  await deleteAccount((await newTeam()).member);
  expect(await waiting()).toEqual([]);

  Object.assign(server.settings.push, knock.settings);
  await server.restart();
  const { ws, admin, member, colleague: neverAlerted } = await newTeam();
  await newThread(ws, admin, member);
  await expect.poll(() => knock.runsFor(member)).toHaveLength(1);
  expect(knock.knows(member)).toBe(true);

  await Promise.all([member, neverAlerted].map(deleteAccount));
  await sql(`update private.jobs set run_at = now() where kind = 'erase_knock_user'`);
  await expect.poll(() => knock.knows(member)).toBe(false);
  await expect.poll(waiting).toEqual([]);
});
