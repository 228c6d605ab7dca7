import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, shellCached, test as base } from './support/fixtures.ts';
import { button, field, heading, sheet, text } from './support/locators.ts';
import { createThread, createWorkspace, mutate, mutateAll } from '../support/scene.ts';
import { ageHistory, message, onDevice, row, tab } from './support/threads.ts';

/** Ana's own thread, so that nobody has Activity yet, in a team with two people called Sam. */
const test = base.extend({
  async team({ server }, provide) {
    const names = ['Ana', 'Ben', 'Zoë', 'Sam', 'Sam'];
    const [ana, ...others] = await Promise.all(names.map((name) => server.createUser(name)));
    const [ben, zoe, sam, otherSam] = others;
    const ws = await createWorkspace(server, 'Ops', ana, others);
    const thread_id = await createThread(server, ws, { subject: 'Quote', from: ana, to: ana });
    const act = (name, args) => mutate(server, ana, ws, name, { thread_id, ...args });
    async function mention(person, words) {
      const id = randomUUID();
      await act('send_message', { id, body: `<@${person.id}> ${words}`, mentions: [person.id] });
      return id;
    }
    const told = async () =>
      (await server.sql.query('select user_id from activity order by created_at')).rows.map(
        ({ user_id }) => user_id,
      );
    const path = `/w/${ws}/t/${thread_id}`;
    await provide({ ws, thread_id, path, ana, ben, zoe, sam, otherSam, act, mention, told });
  },
});

const activityTab = (page: Page) => page.getByRole('tab', { name: /Activity/ });
const entries = (page: Page) => page.getByTestId('activity').getByRole('button', { name: /^Ana / });
const options = (page: Page) => page.getByRole('option');

async function expectBadge(page: Page, count: number) {
  await expect(activityTab(page)).toHaveAccessibleName(
    count ? `Activity, ${count} unread` : 'Activity',
  );
}

test('Acceptance 4: mention', async ({ team, signIn }) => {
  const [ana, ben] = await Promise.all([
    signIn(team.ana, team.path),
    signIn(team.ben, '/activity'),
  ]);
  await expect(text(ben, 'No mentions yet')).toBeVisible();

  await field(ana, 'Reply').pressSequentially('@B');
  await options(ana).filter({ hasText: 'Ben' }).click();
  await ana.keyboard.type('please check');
  await button(ana, 'Send').click();
  await expect(message(ana, '@Ben please check')).toBeVisible();

  await expect(entries(ben)).toHaveAccessibleName(
    /^Ana mentioned you, \(unread\), [\d:]+, Quote, @Ben please check/,
  );
  await expectBadge(ben, 1);
  await entries(ben).click();
  await expect(ben.locator('[aria-current=true]')).toContainText('@Ben please check');
  await button(ben, 'Back').click();
  await expect(entries(ben)).toHaveAccessibleName(/^Ana mentioned you, [\d:]+, Quote/);
  await expectBadge(ben, 0);
});

test('the badge goes 2, 1, 0 as mentions are deleted and edited out', async ({ team, signIn }) => {
  const ben = await signIn(team.ben, '/activity');
  const [first, second] = [
    await team.mention(team.ben, 'one'),
    await team.mention(team.ben, 'two'),
  ];
  await expectBadge(ben, 2);
  await team.act('delete_message', { id: first });
  await expectBadge(ben, 1);
  await expect(entries(ben)).toContainText('@Ben two');
  await team.act('edit_message', { id: second, body: 'two' });
  await expectBadge(ben, 0);
  await expect(text(ben, 'No mentions yet')).toBeVisible();
});

test('an edit keeps one mention through a rename, and adds another', async ({
  server,
  team,
  signIn,
}) => {
  await team.mention(team.ben, 'look');
  const ana = await signIn(team.ana, team.path);
  await mutate(server, team.ben, team.ben.id, 'update_profile', { display_name: 'Benno' });
  await message(ana, '@Benno look').hover();
  await button(ana, 'Message actions').click();
  await button(sheet(ana), 'Edit').click();
  await field(ana, 'Message').press('End');
  await ana.keyboard.type(' with @zoe');
  await ana.keyboard.press('Tab');
  await button(ana, 'Save').click();
  await expect(message(ana, '@Benno look with @Zoë (edited)')).toBeVisible();
  await expect.poll(team.told).toEqual([team.ben.id, team.zoe.id]);
});

test('of two equal names the keyboard picks the second, and a draft keeps it', async ({
  team,
  signIn,
}) => {
  const ana = await signIn(team.ana, team.path);
  const [first, second] = [team.sam, team.otherSam].toSorted((a, b) =>
    a.email.localeCompare(b.email),
  );
  await field(ana, 'Reply').pressSequentially('mail info@sa');
  await expect(options(ana)).toHaveCount(0);
  await ana.keyboard.press('Home');
  await ana.keyboard.type('@sa');
  await expect(options(ana)).toContainText([first.email, second.email]);
  await ana.keyboard.press('ArrowDown');
  await ana.keyboard.press('Enter');
  await ana.keyboard.type('please ');
  const name = `Sam (${second.email.split('@')[0]})`;
  await expect(field(ana, 'Reply')).toHaveValue(`@${name} please mail info@sa`);

  await onDevice(ana, 'please mail');
  await ana.reload();
  await expect(text(ana, `Mentions ${name}`)).toBeVisible();
  await button(ana, 'Send').click();
  await expect.poll(team.told).toEqual([second.id]);
  await expect(text(ana, `@${name}`)).toBeVisible();
});

test('a first message mentions, and seeing it marks the mention read', async ({
  server,
  team,
  signIn,
}) => {
  const [ana, ben] = await Promise.all([signIn(team.ana), signIn(team.ben)]);
  await button(ana, 'New thread').click();
  await field(ana, 'Subject').fill('Van');
  await field(ana, 'First message').pressSequentially('  @be');
  await ana.keyboard.press('Enter');
  await ana.keyboard.type('keys?');
  await button(ana, 'Save').click();

  await expectBadge(ben, 1);
  await tab(ben, 'Following').click();
  await expect(row(ben, 'Van')).toContainText('Ana: @Ben keys?');
  await row(ben, 'Van').click();
  await expect(message(ben, '@Ben keys?')).toBeVisible();
  const unread = async () =>
    (await server.sql.query('select from activity where read_at is null')).rowCount;
  await expect.poll(unread).toBe(0);
  await button(ben, 'Back').click();
  await expectBadge(ben, 0);
});

test('message 3 of 200 stays unread until seen, reads offline, and opens in place', async ({
  server,
  team,
  signIn,
}) => {
  const { ws, thread_id, ana } = team;
  const numbered = (from, count) =>
    Array.from({ length: count }, (_, n) => ({
      id: randomUUID(),
      thread_id,
      body: `Message ${from + n}`,
    }));
  await mutateAll(server, ana, ws, 'send_message', numbered(1, 2));
  await team.mention(team.ben, 'far back');
  await mutateAll(server, ana, ws, 'send_message', numbered(4, 197));
  await ageHistory(server, ws, ana);

  const ben = await signIn(team.ben, team.path);
  await expect(message(ben, 'Message 200')).toBeInViewport();
  await button(ben, 'Back').click();
  await activityTab(ben).click();
  await expect(entries(ben)).toHaveAccessibleName(/\(unread\), .*Quote, @Ben far back/);

  await Promise.all([shellCached(ben), onDevice(ben, 'far back')]);
  await ben.context().setOffline(true);
  await ben.reload();
  await expect(entries(ben)).toContainText('@Ben far back');
  await entries(ben).click();
  await expect(text(ben, 'That message is not on this device yet.')).toBeVisible();
  await ben.context().setOffline(false);

  await expect(message(ben, '@Ben far back')).toBeInViewport();
  await expect(text(ben, 'That message is not on this device yet.')).toBeHidden();
  await expect(ben.locator('[aria-current=true]')).toContainText('far back');
});

test('assignments and statuses are listed, filtered out, and marked read at once', async ({
  team,
  signIn,
}) => {
  await team.act('assign_thread', { assignee_id: team.ben.id });
  await team.mention(team.ben, 'yours');
  await team.act('set_status', { status: 'resolved' });
  const ben = await signIn(team.ben, '/activity');
  await expect(heading(ben, 'Activity')).toBeVisible();
  await expect(entries(ben)).toContainText([
    /set status to Resolved/,
    /mentioned you/,
    /assigned this to you/,
  ]);

  await tab(ben, 'Mentions').click();
  await expect(entries(ben)).toContainText([/mentioned you/]);
  await button(ben, 'Mark all read').click();
  await expectBadge(ben, 2);
  await tab(ben, 'All').click();
  await button(ben, 'Mark all read').click();
  await expectBadge(ben, 0);
});
