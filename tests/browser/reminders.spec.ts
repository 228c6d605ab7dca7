import type { Locator, Page } from '@playwright/test';
import { expect, shellCached, submitSignIn, test } from './support/fixtures.ts';
import { button, field, heading, sheet, text } from './support/locators.ts';
import { createThread } from '../support/scene.ts';

const DAY = 86_400_000;
const dayIn = (days) =>
  new Date(Date.now() + days * DAY).toLocaleDateString('sv', { timeZone: 'Europe/London' });
const tickBox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function startReminder(page: Page, title: string) {
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill(title);
}

async function save(page: Page) {
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();
}

/** The second click lands once `moved` shows, and the browser counts it as the second. */
async function doubleTap(page: Page, target: Locator, moved: Locator) {
  await target.click();
  await expect(moved).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('Acceptance 9: reminder', async ({ server, ops, signIn }) => {
  const ben = await signIn(ops.ben, '/reminders');
  await startReminder(ben, 'Call the accountant');
  await field(ben, 'Day').fill(dayIn(-1));
  await save(ben);
  await expect(heading(ben, 'Overdue')).toBeVisible();

  await tickBox(ben, 'Call the accountant').click();
  await expect(heading(ben, 'Overdue')).toBeHidden();
  await button(ben, 'Done (1)').click();
  await expect(tickBox(ben, 'Call the accountant')).toBeChecked();
  const stored = async () => (await server.sql.query('select done from reminders')).rows;
  await expect.poll(stored).toEqual([{ done: true }]);

  const ana = await signIn(ops.ana, '/reminders');
  await expect(text(ana, 'No reminders')).toBeVisible();
  const readable = await server.database.asUser(ops.ana.id, (sql) =>
    sql.query('select from reminders'),
  );
  expect(readable.rowCount).toBe(0);
});

test('offline, a reminder is added, edited, deleted and brought back', async ({ ops, signIn }) => {
  const page = await signIn(ops.ana, '/reminders');
  await expect(text(page, 'No reminders')).toBeVisible();
  await shellCached(page);
  await page.context().setOffline(true);

  await startReminder(page, ' ');
  await button(page, 'Save').click();
  await expect(text(page, 'Say what to remind you of.')).toBeVisible();
  await field(page, 'Title').fill('Order toner tomorrow');
  await expect(button(page, /^Undo: Tomorrow/)).toBeVisible();
  await save(page);
  await button(page, /^Order toner/).click();
  await field(page, 'Title').fill('Order paper');
  await save(page);
  await button(page, /^Order paper/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No reminders')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(heading(page, 'Upcoming')).toBeVisible();

  await page.context().setOffline(false);
  const other = await signIn(ops.ana, '/reminders');
  await expect(button(other, /^Order paper Tomorrow/)).toBeVisible();
});

test('a typed date is offered, and one tap undoes it', async ({ ops, signIn }) => {
  const page = await signIn(ops.ana, '/reminders');
  await startReminder(page, 'call Ben tomorrow 9:15am');
  await expect(text(page, 'Will be saved as “call Ben”.')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('call Ben tomorrow 9:15am');
  await expect(field(page, 'Time')).toHaveValue('09:15');
  await save(page);
  await expect(button(page, /^call Ben Tomorrow, 0?9:15$/)).toBeVisible();

  await startReminder(page, 'Read Friday 9:15am');
  await button(page, /^Undo: /).click();
  await expect(field(page, 'Time')).toHaveValue(/:00$/);
  await save(page);
  await expect(tickBox(page, 'Read Friday 9:15am')).toBeVisible();
});

test('a double tap ticks one reminder, once', async ({ server, ops, signIn }) => {
  const page = await signIn(ops.ana, '/reminders');
  for (const title of ['Oak in 2 days', 'Ash in 3 days', 'In 4 days water the fern at 9am daily']) {
    await startReminder(page, title);
    await save(page);
  }
  const stored = async () =>
    (await server.sql.query('select title, done, due_at from reminders order by due_at')).rows;
  await expect.poll(stored).toHaveLength(3);
  const [oak, ash, fern] = await stored();

  await doubleTap(page, tickBox(page, 'water the fern'), text(page, /^Next: /));
  await doubleTap(page, tickBox(page, 'Oak'), button(page, 'Done (1)'));
  await startReminder(page, 'Last in 9 days');
  await save(page);
  await expect.poll(stored).toHaveLength(4);
  const after = await stored();
  expect(after.slice(0, 2)).toEqual([{ ...oak, done: true }, ash]);
  expect(Math.round((after[2].due_at - fern.due_at) / DAY)).toBe(1);
});

test('a repeating reminder moves with the clock, and alerts each time', async ({ page, ops }) => {
  await page.clock.install({ time: '2090-01-30T23:50Z' });
  await page.goto('/reminders');
  await submitSignIn(page, ops.ana);
  await startReminder(page, 'Approve timesheets');
  await field(page, 'Day').fill('2090-01-31');
  await field(page, 'Time').fill('00:20');
  await page.getByRole('radio', { name: 'Daily' }).click();
  await save(page);
  await expect(heading(page, 'Upcoming')).toBeVisible();

  await page.clock.fastForward('15:00');
  await expect(heading(page, 'Today')).toBeVisible();
  await button(page, 'Settings').click();
  await page.clock.fastForward('20:00');
  await expect(text(page, 'Reminder: Approve timesheets')).toBeVisible();
  await button(page, 'Open').click();
  await expect(heading(page, 'Overdue')).toBeVisible();
  await expect(text(page, 'Reminder: Approve timesheets')).toBeHidden();

  await page.clock.fastForward(DAY);
  await expect(text(page, 'Reminder: Approve timesheets')).toBeVisible();
});

test('Remind me links a reminder to its thread', async ({ server, ops, signIn }) => {
  const id = await createThread(server, ops.id, {
    subject: 'Quote for client',
    from: ops.ana,
    to: ops.ben,
  });
  const page = await signIn(ops.ana, `/w/${ops.id}/t/${id}`);
  await button(page, 'Thread menu').click();
  await button(page, 'Remind me').click();
  await page.getByRole('radio', { name: 'Next week' }).click();
  await save(page);
  await expect(text(page, /^Reminder set/)).toBeVisible();

  await page.goto('/reminders');
  await button(page, /^Follow up .* · Quote for client$/).click();
  await expect(heading(page, 'Quote for client')).toBeVisible();
});
