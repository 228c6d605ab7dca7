import type { Locator, Page } from '@playwright/test';
import { expect, submitSignIn } from './support/fixtures.ts';
import { button, field, heading, sheet, text } from './support/locators.ts';
import { createWorkspace } from '../support/scene.ts';
import { choose, longPress, message, row, test } from './support/threads.ts';

async function drag(page: Page, target: Locator, across: number, down = 0) {
  await expect(target).toBeVisible();
  const box = (await target.boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  const at = (part: number) => [
    { x: box.x + box.width / 2 + across * part, y: box.y + 20 + down * part },
  ];
  // Sent together, so that a busy machine cannot make a long press of them.
  await Promise.all([
    touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) }),
    touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(0.5) }),
  ]);
  for (const part of [0.75, 1])
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(part) });
  // The finger rests before it lifts. After a fling, Chromium takes the next tap as stopping it.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe resolves or snoozes, with undo; a short one or a scroll does nothing', async ({
  ops,
  quote,
  signIn,
}) => {
  const ben = await signIn(ops.ben);
  const target = row(ben, 'Quote for client');
  await drag(ben, target, 60);
  await drag(ben, target, 100, 200);
  await expect(target).toHaveAccessibleName(/In progress/);

  await drag(ben, target, 140);
  await expect.poll(quote.status).toBe('resolved');
  await button(ben, 'Undo').tap();
  await expect.poll(quote.status).toBe('in_progress');
  await expect(text(ben, 'Undone')).toBeVisible();

  await drag(ben, target, -140);
  await button(sheet(ben), /^The next reply/).click();
  await expect(target).toBeHidden();
  await button(ben, 'Undo').click();
  await expect(target).toBeVisible();
});

test('a toast keeps clear of the newest message', async ({ ops, quote, signIn }) => {
  await quote.post(ops.ana, 'First', 'Second', 'Newest');
  const ben = await signIn(ops.ben, quote.path);
  await choose(ben, 'Thread menu', /^Mute/);
  const toast = ben.getByRole('alert').filter({ hasText: 'Thread muted' });
  const { y, height } = (await toast.boundingBox())!;
  expect(y + height).toBeLessThan((await message(ben, 'First').boundingBox())!.y);
  await longPress(ben, 'Newest');
});

test('a new workspace leads to an invite and to a first thread', async ({ server, signIn }) => {
  const user = await server.createUser('Ana');
  await createWorkspace(server, 'Ops', user);
  const ana = await signIn(user);
  await expect(text(ana, 'Nothing assigned to you')).toBeVisible();
  await button(ana, /^Invite a colleague/).click();
  await expect(heading(ana, 'Workspace settings')).toBeVisible();
  await button(ana, 'Back').click();

  await button(ana, /^Delegate a first thread/).click();
  await field(ana, 'Subject').fill('Order paper');
  await button(ana, 'Save').click();
  await expect(heading(ana, 'Order paper')).toBeVisible();
  await button(ana, 'Back').click();
  await ana.getByRole('tab', { name: 'Delegated' }).click();
  await expect(text(ana, 'Nothing delegated')).toBeVisible();
  await expect(button(ana, /^Delegate a first thread/)).toBeHidden();
});

test('a search result shows no formatting marks', async ({ ops, quote, signIn }) => {
  await quote.post(ops.ana, 'Pay **the invoice** _today_\n> with `code` 2*3*4');
  const ben = await signIn(ops.ben, '/search?q=invoice');
  await expect(text(ben, 'Ana: Pay the invoice today with code 2*3*4')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('dates are written its way', async ({ page, ops, quote }) => {
    await quote.change(ops.ana, 'set_due', { due_on: '2127-03-22', at: Date.now() });
    await page.goto(quote.path);
    await submitSignIn(page, ops.ben);
    await expect(button(page, /^Due date: Due 22\. März 2127/)).toBeVisible();
  });
});
