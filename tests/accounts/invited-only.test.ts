import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { createWorkspace, pushAs } from '../support/scene.ts';
import { getCode, newAddress, otherThan, post } from './helpers.ts';

const server = await startTestServer({ signUp: 'invited' });
afterAll(() => server.stop());

const enter = async (email, code?) =>
  post(server, 'sign-in-with-code', { email, code: code ?? (await getCode(server, email)) });

const founder = newAddress();
const first = await enter(founder);
const admin = { id: first.body.userId };

async function invite() {
  const [ws, email] = [await createWorkspace(server, 'Ops', admin), newAddress()];
  await pushAs(server, admin, ws, ['invite_members', { emails: [email] }]);
  await expect.poll(() => server.mails().some(({ to }) => to === email)).toBe(true);
  return email;
}

test('the first person gets in, now and later, and so does someone invited', async () => {
  expect(first.status).toBe(200);
  expect((await enter(founder)).status).toBe(200);
  expect((await enter(await invite())).status).toBe(200);
});

test('a stranger gets the same replies as a member, and only their mailbox is told why', async () => {
  const [stranger, code] = [newAddress(), otherThan(await getCode(server, founder))];
  async function replies(email) {
    const input = { email, code, password: randomUUID(), displayName: 'Sam' };
    const all = [];
    for (const path of ['sign-in', 'sign-in-with-code', 'sign-up', 'reset-password', 'code']) {
      const { status, body } = await post(server, path, input);
      all.push({ status, body });
    }
    return all;
  }
  expect(await replies(stranger)).toEqual(await replies(founder));
  const mails = server.mails().filter(({ to }) => to === stranger);
  expect(mails).toMatchObject([{ subject: 'You need an invite to Team Task Threads' }]);
});

test.each([`status = 'revoked'`, 'expires_at = now()'])(
  'a right code makes no account once the invite has %s',
  async (change) => {
    const email = await invite();
    const code = await getCode(server, email);
    await server.adminSql.query(
      `set session_replication_role = replica;
       update invites set ${change} where email = '${email}';
       reset session_replication_role`,
    );
    expect((await enter(email, code)).body.error).toBe('wrong_code');
    const made = await server.sql.query('select from accounts.user where email = $1', [email]);
    expect(made.rows).toEqual([]);
  },
);
