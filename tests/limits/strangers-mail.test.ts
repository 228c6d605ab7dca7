// What strangers are told by mail while the disk is in its reserve.
import { expect, onTestFinished, test } from 'vitest';
import { post } from '../accounts/helpers.ts';
import { newAddress, newPerson, newStranger, newWorkspace, server } from '../database/support.ts';
import { addressOf, arrive, parts, smtp, threadsIn } from '../mail/support/office.ts';
import { startTestServer } from '../support/server.ts';
import { withFloorsFree } from './support.ts';

test('mail from a stranger is not posted, and that of someone known is', async () => {
  const people = [await newPerson('Ada'), await newStranger('Sam')];
  const workspaces = await Promise.all(people.map((person) => newWorkspace(person)));
  const addresses = await Promise.all(
    people.map((person, at) => addressOf(person, workspaces[at])),
  );
  await withFloorsFree(server, 1.5);
  Object.assign(parts, { database: server.database, files: server.files });
  for (const [at, { email }] of people.entries())
    await arrive({ from: email, to: addresses[at], subject: 'Roof', text: 'It leaks' });

  expect(await Promise.all(workspaces.map(threadsIn))).toMatchObject([[{ subject: 'Roof' }], []]);
  expect(smtp.to(people[1])).toMatchObject([
    { text: expect.stringContaining('short of disk space') },
  ]);
});

test('a new address is told why it gets no code', async () => {
  const mailing = await startTestServer({ smtpUrl: parts.settings.smtpUrl });
  onTestFinished(() => mailing.stop());
  await mailing.createUser('Ada');
  await withFloorsFree(mailing, 1.5);
  const email = newAddress();
  expect((await post(mailing, 'code', { email })).status).toBe(200);
  expect(smtp.to({ email })).toMatchObject([
    { subject: 'Team Task Threads has no room for new accounts' },
  ]);
});
