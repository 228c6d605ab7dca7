import { expect, test } from './support/fixtures.ts';
import { button, field, heading, text } from './support/locators.ts';
import { createThread, createWorkspace, mutate } from '../support/scene.ts';

test('Acceptance 6: team count', async ({ server, ops: { id, ana, ben }, signIn }) => {
  const start = (subject, from, to) => createThread(server, id, { subject, from, to });
  const setStatus = (thread_id, status) =>
    mutate(server, ben, id, 'set_status', { thread_id, status });
  const quote = await start('Quote', ana, ben);
  await start('Stock count', ana, ben);
  await setStatus(await start('Lease', ana, ben), 'finished');
  await start('Her own', ana, ana);
  await start('His own', ben, ben);

  const page = await signIn(ana, '/team');
  await expect(button(page, 'Ben, 2 in progress, 3 threads, 1 finished')).toBeVisible();
  await expect(button(page, /^Ana/)).toBeHidden();
  await setStatus(quote, 'resolved');
  await button(page, 'Ben, 1 in progress, 3 threads, 1 to sign off, 1 finished').click();

  await expect(text(page, 'Stock count')).toBeVisible();
  await expect(text(page, /Lease|own$/)).toBeHidden();
  await button(page, 'Show 1 finished thread').click();
  await expect(text(page, 'Lease')).toBeVisible();
});

test('a count of only finished threads leads to them', async ({
  server,
  ops: { id, ana, ben },
  signIn,
}) => {
  const thread_id = await createThread(server, id, { subject: 'Lease', from: ana, to: ben });
  await mutate(server, ana, id, 'set_status', { thread_id, status: 'finished' });
  const page = await signIn(ana, '/team');
  await button(page, 'Ben, 1 thread, 1 finished').click();
  await button(page, 'Show 1 finished thread').click();
  await expect(text(page, 'Lease')).toBeVisible();
});

test('the + in Member threads delegates to that member', async ({ ops, signIn }) => {
  const page = await signIn(ops.ana, '/team');
  await button(page, 'Ben, Nothing delegated').click();
  await button(page, 'New thread for Ben').click();
  await field(page, 'Subject').fill('Van insurance');
  await button(page, 'Save').click();
  await expect(heading(page, 'Van insurance')).toBeVisible();
  await page.goto('/team');
  await expect(button(page, 'Ben, 1 in progress, 1 thread')).toBeVisible();
});

test('an admin with no team is led to inviting', async ({ server, signIn }) => {
  const ana = await server.createUser('Ana');
  await createWorkspace(server, 'Solo', ana);
  const page = await signIn(ana, '/team');
  await button(page, 'Invite people').click();
  await expect(heading(page, 'Workspace settings')).toBeVisible();
});
