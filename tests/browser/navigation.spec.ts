import type { Locator, Page } from '@playwright/test';
import { createWorkspace, mutate } from '../support/scene.ts';
import { desktop, press, sidebar, test } from './support/desktop.ts';
import { expect, submitSignIn } from './support/fixtures.ts';
import { button, field, heading, sheet, text } from './support/locators.ts';
import { ageHistory, row, tab } from './support/threads.ts';

const titled = (words: string) => new RegExp(`^(\\(\\d+\\) )?${words} · Team Task Threads$`);

async function isAt(page: Page, address: string | RegExp, title: string) {
  await expect(page).toHaveURL(address);
  await expect(heading(page, title)).toBeVisible();
  await expect(page).toHaveTitle(titled(title));
}

/** A finger's two taps on one spot, with their own times, so that a slow machine cannot part them. */
async function doubleTap(target: Locator) {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const browser = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await target.page().evaluate(() => new Promise(requestAnimationFrame));
  }
}

test('the address, the screen and the title agree through Back, reload and resizing', async ({
  ops,
  backlog,
  signIn,
}) => {
  const ana = await signIn(ops.ana, '/no/such/%25screen');
  const member = `/w/${ops.id}/team/${ops.ben.id}`;
  const thread = new RegExp(`${backlog.paths[1]}\\?list=`);
  await isAt(ana, '/', 'Inbox');
  await tab(ana, 'Team').click();
  await button(ana, /^Ben/).click();
  await row(ana, 'Stock count').click();
  await isAt(ana, thread, 'Stock count');
  await ana.reload();
  await button(ana, 'Back').click();
  await isAt(ana, member, 'Delegated to Ben');
  await ana.goForward();
  await isAt(ana, thread, 'Stock count');

  await ana.setViewportSize(desktop.viewport);
  await expect(heading(ana, 'Delegated to Ben')).toBeVisible();
  // The list's own Back closes the list, and not only the thread beside it.
  await button(ana, 'Back').click();
  await isAt(ana, '/team', 'Team');
  await ana.goBack();
  await isAt(ana, member, 'Delegated to Ben');
  await ana.evaluate(() => history.go(-2));
  await isAt(ana, '/', 'Inbox');
});

test('the address catches up after the browser has refused it', async ({ ops, signIn }) => {
  const ana = await signIn(ops.ana);
  await isAt(ana, '/', 'Inbox');
  await ana.evaluate(() => {
    history.pushState = () => {
      throw new DOMException('More than 100 times per 10 seconds', 'SecurityError');
    };
  });
  await tab(ana, 'Team').click();
  await isAt(ana, '/', 'Team');
  await ana.evaluate(() => Reflect.deleteProperty(history, 'pushState'));
  await isAt(ana, '/team', 'Team');
});

test('a tab that was left takes no focus', async ({ ops, backlog, signIn }) => {
  const ben = await signIn(ops.ben, backlog.paths[0]);
  await button(ben, 'Back').click();
  await tab(ben, 'Search').click();
  await tab(ben, 'Team').click();
  for (let presses = 0; presses < 12; presses++) {
    await press(ben, 'Tab');
    await expect(ben.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test('Back closes a sheet and stays, but asks before losing text', async ({ ops, signIn }) => {
  const ana = await signIn(ops.ana, '/workspaces');
  await button(ana, 'Create workspace').click();
  await field(ana, 'Workspace name').fill('Sal');
  await ana.goBack();
  await expect(sheet(ana)).toContainText('Close without saving?');
  await expect.poll(() => ana.evaluate('navigation.canGoForward')).toBe(false);
  await ana.goBack();
  await expect(sheet(ana)).toBeHidden();
  await isAt(ana, '/workspaces', 'Workspaces');
});

test('a double tap acts once, and overdue reminders have a badge', async ({ ops, signIn }) => {
  const ana = await signIn(ops.ana, '/reminders');
  for (const title of ['Bins', 'Post', 'Rent']) {
    await doubleTap(button(ana, 'New reminder'));
    await field(ana, 'Title').fill(title);
    await field(ana, 'Day').fill(`2020-01-${title.charCodeAt(0) - 55}`);
    await button(sheet(ana), 'Save').click();
  }
  await expect(tab(ana, 'Reminders, 3 overdue')).toBeVisible();
  await doubleTap(ana.getByRole('checkbox', { name: 'Bins' }));
  await expect(button(ana, 'Done (1)')).toBeVisible();
  await ana.getByRole('checkbox', { name: 'Post' }).dblclick({ delay: 50 });
  await ana.setViewportSize(desktop.viewport);
  await expect(button(sidebar(ana), 'Reminders, 1 overdue')).toBeVisible();
});

test('each browser tab keeps its workspace, and no title outlasts a sign-out', async ({
  server,
  ops,
  backlog,
  page,
}) => {
  await createWorkspace(server, 'Sales', ops.ben);
  await page.goto('/');
  await submitSignIn(page, ops.ben);
  await isAt(page, '/', 'Workspaces');
  await button(page, /Ops/).click();
  await isAt(page, '/', 'Inbox');
  const other = await page.context().newPage();
  await other.goto('/workspaces');
  await button(other, /Sales/).click();
  await expect(button(other, /^Sales\. Switch/)).toBeVisible();

  await page.reload();
  await row(page, 'Quote for client').click();
  await isAt(page, backlog.paths[0], 'Quote for client');
  await other.reload();
  await expect(button(other, /^Sales\. Switch/)).toBeVisible();

  await button(other, 'Settings').click();
  await button(other, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveTitle('Team Task Threads');
});

test.describe('by keyboard', () => {
  test.use(desktop);

  test('J goes on to the unhandled, and a sheet keeps to the thread that it names', async ({
    ops,
    backlog,
    signIn,
  }) => {
    const ben = await signIn(ops.ben);
    await expect(row(ben, 'Stock count')).toBeVisible();
    for (const subject of ['Quote for client', 'Stock count']) {
      await press(ben, 'j');
      await expect(heading(ben, subject)).toBeVisible();
      await press(ben, 's');
      await button(sheet(ben), /^Resolved/).press('Enter');
      await expect(button(ben, 'Status: Resolved')).toBeVisible();
    }
    await press(ben, 'j');
    await isAt(ben, backlog.paths[2], 'Fire drill');

    await press(ben, 's');
    await expect(sheet(ben)).toHaveAccessibleName('Status of “Fire drill”');
    await ben.goBack();
    await expect(sheet(ben)).toBeHidden();
    await isAt(ben, backlog.paths[2], 'Fire drill');

    await ben.getByRole('checkbox', { name: 'Select New laptop' }).click();
    await press(ben, 'a');
    await expect(sheet(ben)).toHaveAccessibleName('Assign “New laptop” to');
    // The list goes out of sight, and takes its sheet along.
    await ben.setViewportSize({ width: 400, height: 800 });
    await expect(sheet(ben)).toBeHidden();
  });

  test('J begins at the top of a list that one comes back to', async ({ ops, backlog, signIn }) => {
    const ben = await signIn(ops.ben, backlog.paths[3]);
    await expect(row(ben, 'New laptop')).toBeVisible();
    await press(ben, 'g', 't');
    await isAt(ben, '/team', 'Team');
    await press(ben, 'g', 'i');
    await isAt(ben, '/', 'Inbox');
    await press(ben, 'j');
    await isAt(ben, backlog.paths[0], 'Quote for client');
  });

  test('the palette finds a thread that was finished long ago, and finishes one', async ({
    server,
    ops,
    backlog,
    signIn,
  }) => {
    const thread_id = backlog.paths[2].split('/').at(-1);
    const signOff = { thread_id, status: 'finished', at: Date.now() };
    await mutate(server, ops.ana, ops.id, 'set_status', signOff);
    await ageHistory(server, ops.id, ops.ana);
    const ben = await signIn(ops.ben, backlog.paths[0]);
    await expect(heading(ben, 'Quote for client')).toBeVisible();

    await press(ben, 'ControlOrMeta+k');
    await ben.getByRole('combobox').fill('finish');
    await expect(ben.getByRole('option', { selected: true })).toHaveText(
      'Finish“Quote for client”',
    );
    await press(ben, 'Enter');
    await expect(text(ben, 'Thread set to Finished')).toBeVisible();

    await press(ben, 'ControlOrMeta+k');
    await ben.getByRole('combobox').fill('drill');
    await ben.getByRole('option', { name: /^Fire drill/ }).click();
    await isAt(ben, backlog.paths[2], 'Fire drill');
  });
});
