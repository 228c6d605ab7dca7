// The server-wide share of sign-in codes for addresses that nobody has vouched for.
import { afterAll, beforeEach, expect, test } from 'vitest';
import { newAddress, post } from '../accounts/helpers.ts';
import { createWorkspace, pushAs } from '../support/scene.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtp } from '../support/smtp.ts';

const smtp = await startSmtp();
const server = await startTestServer({ smtpUrl: smtp.url });
afterAll(() => server.stop().then(smtp.stop));

const [ada, sam] = [await server.createUser('Ada'), await server.createUser('Sam')];
await server.sql.query('insert into private.strangers values ($1)', [sam.id]);
await server.sql.query(`update private.limits set most = 3 where name = 'codes_to_strangers'`);
const nextDay = () => server.sql.query('update private.code_counts set day = day - 1');
beforeEach(nextDay);

const codesTo = (email) => smtp.to({ email }).filter(({ subject }) => /^\d{6} /.test(subject));

async function ask(email = newAddress()) {
  const before = codesTo(email).length;
  const { status, body } = await post(server, 'code', { email });
  return { status, ...body, mailed: codesTo(email).length > before };
}

async function invitedBy(admin) {
  const [ws, email] = [await createWorkspace(server, 'Ops', admin), newAddress()];
  await pushAs(server, admin, ws, ['invite_members', { emails: [email] }]);
  return email;
}

const rationed = (mailed) => ({ status: 200, delivery: 'rationed', mailed });

test('made-up addresses get their share, and lock out nobody with an account or an invite', async () => {
  const burst = await Promise.all(Array.from({ length: 10 }, () => ask()));
  expect(burst.filter(({ mailed }) => mailed)).toHaveLength(3);
  expect(await ask()).toEqual(rationed(false));
  for (const email of [ada.email, await invitedBy(ada), sam.email])
    expect(await ask(email)).toEqual(rationed(true));

  await nextDay();
  expect(await ask()).toEqual({ status: 200, delivery: 'mail', mailed: true });
});

test('a stranger’s invites open no more than a second share', async () => {
  const mailed = [];
  for (let turn = 0; turn < 4; turn++) mailed.push((await ask(await invitedBy(sam))).mailed);
  expect(mailed).toEqual([true, true, true, false]);
  expect(await ask(ada.email)).toEqual(rationed(true));
});
