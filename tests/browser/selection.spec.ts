import type { Page } from '@playwright/test';
import { desktop, press, sidebar, test } from './support/desktop.ts';
import { expect } from './support/fixtures.ts';
import { button, sheet, text } from './support/locators.ts';
import { mutate } from '../support/scene.ts';
import { choose, row } from './support/threads.ts';

const checkbox = (page: Page, subject: string) =>
  page.getByRole('checkbox', { name: `Select ${subject}` });

const hasDesktopCode = (page: Page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/Desktop-')),
  );

test('on a phone a long press leads to selecting, and no desktop code is loaded', async ({
  ops,
  backlog,
  signIn,
}) => {
  const ben = await signIn(ops.ben);
  await expect(row(ben, 'Stock count')).toBeVisible();
  const box = await row(ben, 'Stock count').boundingBox();
  const touch = await ben.context().newCDPSession(ben);
  const touchPoints = [{ x: box!.x + 120, y: box!.y + 20 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(sheet(ben)).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await button(sheet(ben), 'Select').tap();
  await expect(text(ben, '1 selected')).toBeVisible();
  await row(ben, 'New laptop').tap();
  await choose(ben, 'Assign', 'Ana');

  await expect(text(ben, '2 threads assigned to Ana')).toBeVisible();
  await expect
    .poll(() => backlog.stored('assignee_id'))
    .toEqual([ops.ben.id, ops.ana.id, ops.ben.id, ops.ana.id]);
  expect(await hasDesktopCode(ben)).toBe(false);
});

test.describe('on a desktop', () => {
  test.use(desktop);

  test('Shift selects a range, and Undo spares what a colleague has changed since', async ({
    server,
    ops,
    backlog,
    signIn,
  }) => {
    const ben = await signIn(ops.ben);
    await checkbox(ben, 'Quote for client').press('Enter');
    await row(ben, 'Fire drill').click({ modifiers: ['Shift'] });
    await expect(checkbox(ben, 'Stock count')).toBeChecked();
    await expect.poll(() => hasDesktopCode(ben)).toBe(true);
    await choose(ben, 'Status', /^Resolved/);
    await expect
      .poll(() => backlog.stored('status'))
      .toEqual(['resolved', 'resolved', 'resolved', 'in_progress']);

    const thread_id = backlog.paths[1].split('/').at(-1);
    const signOff = { thread_id, status: 'finished', at: Date.now() };
    await mutate(server, ops.ana, ops.id, 'set_status', signOff);
    await expect(row(ben, 'Stock count')).toBeHidden();
    await press(ben, 'z');
    await expect
      .poll(() => backlog.stored('status'))
      .toEqual(['in_progress', 'finished', 'in_progress', 'in_progress']);
  });

  test('the keyboard selects, and the selection comes before the open thread', async ({
    ops,
    backlog,
    signIn,
  }) => {
    const ben = await signIn(ops.ben, backlog.paths[0]);
    await expect(sidebar(ben)).toBeVisible();
    await expect(row(ben, 'Stock count')).toBeVisible();
    await press(ben, 'Shift+X');
    await expect(text(ben, '4 selected')).toBeVisible();
    await press(ben, 'Escape', 'x', 'Shift+J', 'j');
    await expect(text(ben, '2 selected')).toBeVisible();
    await expect(ben).toHaveURL(backlog.paths[2]);
    await press(ben, 's');
    await button(sheet(ben), /^Finished/).press('Enter');

    await expect(row(ben, 'Stock count')).toBeHidden();
    await expect(row(ben, 'Fire drill')).toBeVisible();
    await button(ben, 'Undo').click();
    await expect(row(ben, 'Stock count')).toBeVisible();
    await expect(row(ben, 'Quote for client')).toBeVisible();
  });
});
