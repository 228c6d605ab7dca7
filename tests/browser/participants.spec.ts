import { randomUUID } from 'node:crypto';
import { test as base, expect, submitSignIn } from './support/fixtures.ts';
import { button, field, heading, sheet, text } from './support/locators.ts';
import { networkOf } from './support/network.ts';
import { createWorkspace, mutate } from '../support/scene.ts';
import {
  choose,
  longPress,
  message,
  onDevice,
  row,
  send,
  storedOn,
  tab,
} from './support/threads.ts';

/** Ana is the admin. Ben has given Ida the private thread "Salaries". */
const test = base.extend<{ firm }>({
  async firm({ server }, provide) {
    const [ana, ben, ida] = await Promise.all(
      ['Ana', 'Ben', 'Ida'].map((name) => server.createUser(name)),
    );
    const id = await createWorkspace(server, 'Ops', ana, [ben, ida]);
    const thread_id = randomUUID();
    const asBen = (name, args) => mutate(server, ben, id, name, { thread_id, ...args });
    await asBen('create_thread', {
      id: thread_id,
      subject: 'Salaries',
      assignee_id: ida.id,
      private: true,
    });
    await asBen('send_message', { id: randomUUID(), body: 'Three percent' });
    await provide({ id, ana, ben, ida, asBen, path: `/w/${id}/t/${thread_id}` });
  },
});

async function mention(page, label, name) {
  await field(page, label).fill('');
  await field(page, label).pressSequentially(`@${name}`);
  await page.getByRole('option', { name }).click();
}

test('a private draft stays private, and its mention asks to add', async ({ firm, signIn }) => {
  const ben = await signIn(firm.ben, `/w/${firm.id}/new`);
  await expect(text(ben, 'Everyone in this workspace can read this thread.')).toBeVisible();
  await ben.getByRole('switch', { name: /^Private/ }).click();
  await field(ben, 'Subject').fill('Leaving present');
  await onDevice(ben, 'Leaving present');
  await ben.reload();
  await expect(ben.getByRole('switch', { name: /^Private/ })).toBeChecked();

  await mention(ben, 'First message', 'Ida');
  await button(ben, 'Save').click();
  await expect(heading(ben, 'Add Ida to this private thread?')).toBeVisible();
  await button(ben, 'Close').click();
  await choose(ben, 'Save', 'Add and save');
  await expect(button(ben, 'Private: 2 participants')).toBeVisible();

  const ida = await signIn(firm.ida, '/activity');
  await expect(button(ida, /^Ben mentioned you.*Leaving present/)).toBeVisible();
  const ana = await signIn(firm.ana);
  await tab(ana, 'Everyone').click();
  await expect(text(ana, 'No threads here')).toBeVisible();
});

test('mentioning, editing and assigning each ask first', async ({ firm, signIn }) => {
  const [ben, ana] = [await signIn(firm.ben, firm.path), await signIn(firm.ana, firm.path)];
  await mention(ben, 'Reply', 'Ana');
  await choose(ben, 'Send', 'Send without adding');
  await expect(message(ben, '@Ana')).toBeVisible();
  await choose(ben, 'Assignee: Ida', 'Ana');
  await button(ben, 'Cancel').click();
  await expect(button(ben, 'Assignee: Ida')).toBeVisible();
  await expect(text(ana, 'This thread can’t be opened')).toBeVisible();

  await longPress(ben, 'Three percent');
  await button(ben, 'Edit').click();
  await mention(ben, 'Message', 'Ana');
  await button(ben, 'Save').click();
  await button(ben, 'Add and save').click();
  await expect(message(ana, 'Ben added you')).toBeVisible();

  await choose(ana, 'Private: 3 participants', 'Leave');
  await button(sheet(ana), 'Leave').click();
  await expect(message(ben, 'Ana left')).toBeVisible();
  await choose(ben, 'Assignee: Ida', 'Ana');
  await button(ben, 'Add and assign').click();
  await expect(row(ana, 'Salaries, \\(private, unread\\)')).toBeVisible();
});

test('someone added gets the history, and someone removed loses it', async ({ firm, signIn }) => {
  const [ben, ana] = [await signIn(firm.ben, firm.path), await signIn(firm.ana, firm.path)];
  await button(ben, 'Private: 2 participants').click();
  await expect(button(ben, 'Remove Ida')).toBeHidden();
  await button(ben, 'Add someone').click();
  await button(sheet(ben), 'Ana').click();
  await expect(message(ana, 'Three percent')).toBeVisible();

  await choose(ben, 'Private: 3 participants', 'Remove Ana');
  await button(sheet(ben), 'Remove').click();
  await expect(text(ana, 'You no longer have access')).toBeVisible();
  await expect.poll(() => storedOn(ana)).not.toMatch(/Three percent|Salaries/);
});

test('access that is gained and lost while offline', async ({ firm, page }) => {
  const network = await networkOf(page);
  await page.goto('/');
  await submitSignIn(page, firm.ana);
  await tab(page, 'Everyone').click();
  await network.cut();
  await firm.asBen('add_participant', { user_id: firm.ana.id });
  await network.restore();
  await row(page, 'Salaries').click();
  await expect(message(page, 'Three percent')).toBeVisible();
  await onDevice(page, 'Three percent');

  await network.cut();
  await firm.asBen('remove_participant', { user_id: firm.ana.id });
  await send(page, 'Make it four');
  await network.restore();
  await expect(heading(page, 'Salaries')).toBeHidden();
  await expect.poll(() => storedOn(page)).not.toMatch(/Three percent|Salaries/);
  await page.goto('/unsent');
  await expect(text(page, 'Make it four')).toBeVisible();
});
