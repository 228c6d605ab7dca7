// Accounts that nobody has vouched for, on a server with the default settings.
import { warnOfUnvouchedTeams } from '@ttt/server/limits/strangers';
import { runSchedule } from '@ttt/server/schedule/timer';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getCode, post } from '../accounts/helpers.ts';
import { expectRefusal, launch } from '../cli/command.ts';
import {
  invite,
  join,
  mutation,
  newAddress,
  newId,
  newPerson,
  newStranger,
  newThread,
  newWorkspace,
  refusals,
  say,
  server,
  sql,
  times,
} from '../database/support.ts';
import { MIB, setLimit, tally, upload, withFloorsFree } from './support.ts';

const founder = await newStranger('Ada');

const isStranger = async ({ id }) => (await sql('select app.is_stranger($1)', id))[0].is_stranger;
const whoIsStranger = (...people) => Promise.all(people.map(isStranger));
const inviting = (count) =>
  mutation('invite_members', { emails: times(count, () => newAddress()) });

/** The status, or for a 429 its cause. */
async function pushStatus(person, stream, mutations) {
  const { status, error } = await person.client.rpc('push', { stream, mutations });
  return status === 429 ? error.details : status;
}

const signUp = async (email) =>
  post(server, 'sign-in-with-code', { email, code: await getCode(server, email) });

async function desk(person) {
  const ws = await newWorkspace(person);
  const thread_id = await newThread(ws, person);
  const message = () => mutation('send_message', { id: newId(), thread_id, body: 'Hi' });
  return {
    ws,
    upload: (bytes) => upload(person, ws, thread_id, bytes),
    send: (count = 1) => pushStatus(person, ws, times(count, message)),
  };
}

async function deleteAccount({ id }) {
  await server.database.asOwner((db) => db.query('select app.delete_account($1)', [id]));
}

test('a firm that came after a test account is warned of, listed, and put right with one command', async () => {
  const log = { warn: vi.fn<() => void>() };
  const vouch = (...args) =>
    launch(['vouch', ...args], { env: { DATABASE_URL: server.databaseUrl } });
  const said = async (...args) => (await vouch(...args).ended).stdout;
  const [boss, ...staff] = await Promise.all(times(3, () => newStranger('Sam')));
  await newWorkspace(boss, staff);
  await warnOfUnvouchedTeams(server.sql, log as never);
  expect(await said()).toContain(`:\n  ${boss.email} (admin of a team of 3)\n`);

  await expectRefusal(vouch(newAddress()), /^No account has that address\.$/);
  expect(await said(boss.email)).toMatch(/now known.*: 2\./);
  expect(await said()).toBe('Every account is known.\n');
  await warnOfUnvouchedTeams(server.sql, log as never);
  expect(log.warn.mock.calls).toEqual([[{ admins: 1 }, expect.stringContaining('vouch')]]);
}, 60_000);

describe('known', () => {
  test('are the first account, and whoever accepts an invite from someone known', async () => {
    const [max, cleo] = [await newStranger('Max'), await newStranger('Cleo')];
    const id = await invite(await newWorkspace(founder), founder, max.email);
    expect(await whoIsStranger(founder, max, cleo)).toEqual([false, true, true]);
    await max.mutate(max.id, 'accept_invite', { id });
    await newWorkspace(max, [cleo]);
    expect(await whoIsStranger(max, cleo)).toEqual([false, false]);
  });

  test('is nobody who invites someone known, or shares a workspace with them', async () => {
    const [sam, pal, guest] = await Promise.all(times(3, () => newStranger('Sam')));
    const ws = await newWorkspace(sam, [founder, pal]);
    await sam.mutate(ws, 'set_role', { user_id: founder.id, role: 'admin' });
    await join(ws, founder, guest);
    expect(await whoIsStranger(sam, pal, guest)).toEqual([true, true, false]);
  });

  test('is nobody who accepts an invite that has expired', async () => {
    const sam = await newStranger('Sam');
    const id = await invite(await newWorkspace(founder), founder, sam.email);
    await sql('update invites set expires_at = now() where id = $1', id);
    expect(await sam.attempt(sam.id, 'accept_invite', { id })).toBe('invite_expired');
    expect(await isStranger(sam)).toBe(true);
  });

  test('is whom the operator names, with those who accepted their invites, and so on', async () => {
    const [host, boss, staff, temp, asked] = await Promise.all(times(5, () => newStranger('Sam')));
    await newWorkspace(host, [boss]);
    await invite(await newWorkspace(boss, [staff]), boss, asked.email);
    await newWorkspace(staff, [temp, boss]);
    const vouch = (email) => sql('select app.vouch_for($1)::integer as count', email);
    expect(await vouch(boss.email.toUpperCase())).toEqual([{ count: 3 }]);
    expect(await whoIsStranger(host, boss, staff, temp, asked)).toEqual([
      true,
      false,
      false,
      false,
      true,
    ]);
    await expect(vouch(newAddress())).rejects.toThrow('No account has that address.');
  });
});

describe('invites', () => {
  beforeEach(() => sql('delete from private.invite_mails'));
  const send = async (person, ...counts) =>
    refusals(await person.push(await newWorkspace(person), counts.map(inviting)));

  test('of many strangers make 200 mails, and take nothing from known people', async () => {
    await setLimit('invites_per_server', 50);
    const crowd = await Promise.all(times(6, () => newStranger('Sam')));
    const outcomes = await Promise.all(crowd.map((person) => send(person, 50, 50)));
    expect(tally(outcomes.flat())).toEqual({ null: 4, unvouched_invites: 8 });

    for (const person of crowd) await deleteAccount(person);
    expect(await send(await newStranger('Sam'), 1)).toEqual(['unvouched_invites']);
    expect(await send(founder, 50)).toEqual([null]);
  });

  test('of one stranger leave some for the next', async () => {
    expect(await send(await newStranger('Sam'), 50, 50, 1)).toEqual([
      null,
      null,
      'unvouched_invites',
    ]);
    expect(await send(await newStranger('Otto'), 50)).toEqual([null]);
  });
});

test('strangers’ files share a quota, which deleting an account does not free', async () => {
  await setLimit('storage_mib_of_strangers', 1);
  const [sam, otto] = [await newStranger('Sam'), await newStranger('Otto')];
  const ws = await newWorkspace(sam, [otto]);
  const thread = await newThread(ws, sam);
  expect(await upload(otto, ws, thread, MIB)).toBe('stored');
  await deleteAccount(otto);
  expect(await upload(sam, ws, thread, 1)).toBe('unvouched_storage');
  expect(await (await desk(founder)).upload(MIB)).toBe('stored');
});

test('hosted, strangers’ changes share a limit', async () => {
  const turn = (state) =>
    sql(`alter table private.change_counts ${state} trigger limit_strangers_changes`);
  await turn('enable');
  onTestFinished(() => turn('disable'));
  const [sam, otto] = [await desk(await newStranger('Sam')), await desk(await newStranger('Otto'))];
  await sql('delete from private.change_counts');
  await setLimit('changes_of_strangers', 300);
  expect([await sam.send(100), await otto.send(50), await otto.send(50)]).toEqual([
    200,
    200,
    'unvouched_day',
  ]);

  expect(await (await desk(founder)).send(100)).toBe(200);
  await join(await newWorkspace(founder), founder, await newStranger('Max'));
  await sql('update private.change_counts set day = day - 1');
  expect(await otto.send(50)).toBe(200);
});

test('signing in again and again keeps the 100 sessions that were last used', async () => {
  const email = newAddress();
  const { userId } = (await signUp(email)).body;
  await sql(
    `insert into accounts.session ("userId", token, "expiresAt", "updatedAt")
     select $1, gen_random_uuid(), 'infinity', now() - interval '1 day' from generate_series(1, 99)`,
    userId,
  );
  await signUp(email);
  const sessions = await sql(
    `select "expiresAt" = 'infinity' as idle from accounts.session where "userId" = $1`,
    userId,
  );
  expect(tally(sessions.map(({ idle }) => idle))).toEqual({ true: 98, false: 2 });
});

describe('on a disk', () => {
  test('with room, a second team needs nobody’s help', async () => {
    const boss = await newStranger('Sam');
    const { ws, upload: store, send } = await desk(boss);
    await sql('delete from private.invite_mails');
    expect(refusals(await boss.push(ws, [inviting(40)]))).toEqual([null]);
    expect((await signUp(newAddress())).status).toBe(200);
    expect(tally(await Promise.all(times(10, () => store(25 * MIB))))).toEqual({ stored: 10 });
    expect(await send()).toBe(200);
  });

  test('that nears its reserve, only strangers’ files stop', async () => {
    const [stranger, known] = [await desk(await newStranger('Sam')), await desk(founder)];
    await withFloorsFree(server, 2.9);
    expect([await stranger.upload(1), await stranger.send()]).toEqual(['storage_full', 200]);
    expect(await known.upload(1)).toBe('stored');
  });

  test('in its reserve, strangers can only read, and known people notice nothing', async () => {
    const sam = await newStranger('Sam');
    const [stranger, known] = [await desk(sam), await desk(founder)];
    await withFloorsFree(server, 1.5);
    expect([await stranger.upload(1), await stranger.send()]).toEqual([
      'storage_full',
      'unvouched_disk',
    ]);
    expect((await sam.client.rpc('mail_setup', { ws: stranger.ws, renew: true })).status).toBe(429);
    expect(await sam.load(stranger.ws, 'threads')).toHaveLength(1);
    expect(await sam.rpc('search_threads', { ws: stranger.ws, q: 'quote' })).toHaveLength(1);
    expect(await getCode(server, sam.email)).toHaveLength(6);
    expect([await known.upload(1), await known.send()]).toEqual(['stored', 200]);

    await sql('select app.vouch_for($1)', sam.email);
    expect([await stranger.upload(1), await stranger.send()]).toEqual(['stored', 200]);
  });

  test('that is nearly full, everyone is told so, and can still search', async () => {
    const { ws, send } = await desk(founder);
    await withFloorsFree(server, 0.4);
    expect(await send()).toBe('disk_full');
    expect(await founder.rpc('search_threads', { ws, q: 'quote' })).toHaveLength(1);
  });

  test('in its reserve, only someone whom a known person has invited gets an account', async () => {
    const [sam, ws] = [await newStranger('Sam'), await newWorkspace(founder)];
    const [theirs, ours] = [newAddress(), newAddress()];
    const code = await getCode(server, theirs);
    await invite(await newWorkspace(sam), sam, theirs);
    await withFloorsFree(server, 1.5);
    expect((await post(server, 'sign-in-with-code', { email: theirs, code })).status).toBe(401);

    const unasked = newAddress();
    const ask = async (email) => (await post(server, 'code', { email })).body;
    expect(await ask(unasked)).toEqual(await ask(founder.email));
    expect(server.mails().filter(({ to }) => to === unasked)).toEqual([]);

    const id = await invite(ws, founder, ours);
    await expect.poll(() => server.mails().some(({ to }) => to === ours)).toBe(true);
    const { userId, accessToken } = (await signUp(ours)).body;
    const newcomer = { client: server.supabase({ token: accessToken }) };
    expect(await pushStatus(newcomer, userId, [mutation('accept_invite', { id })])).toBe(200);
    expect(await isStranger({ id: userId })).toBe(false);
  });

  test('in its reserve, a stranger’s series waits, whoever it is assigned to', async () => {
    const [sam, max] = [await newStranger('Sam'), await newPerson('Max')];
    const ws = await newWorkspace(sam, [max]);
    const daily = { due_on: '2127-01-10', repeat: 'daily' };
    await say(ws, sam, await newThread(ws, sam, max, daily));
    await newThread(ws, max, sam, daily);
    async function creatorsAfterRun() {
      await runSchedule(server.database, new Date('2127-01-11T12:00Z'));
      return tally((await sam.load(ws, 'threads')).map(({ created_by }) => created_by));
    }
    await withFloorsFree(server, 1.5);
    expect(await creatorsAfterRun()).toEqual({ [sam.id]: 1, [max.id]: 2 });
    await withFloorsFree(server, 10);
    expect(await creatorsAfterRun()).toEqual({ [sam.id]: 2, [max.id]: 2 });
  });
});
