import { fillDevice } from './support/device.ts';
import { attachDocuments, pdf } from './support/files.ts';
import { expect, submitSignIn } from './support/fixtures.ts';
import { button, field, sheet, text } from './support/locators.ts';
import { networkOf } from './support/network.ts';
import { onDevice, send, test } from './support/threads.ts';

const NOT_SAVED = 'This could not be saved on this device.';
const FAILING = 'This device can’t save changes.';

test('a draft on a full device is warned of, and stored once there is room', async ({
  ops,
  quote,
  signIn,
}) => {
  const page = await signIn(ops.ben, quote.path);
  await send(page, 'On it');
  const free = await fillDevice(page);
  await field(page, 'Reply').fill('Oak is 8,400');
  await expect(text(page, FAILING)).toBeVisible();

  await free();
  await onDevice(page, 'Oak is 8,400');
  await expect(text(page, FAILING)).toBeHidden();
  await page.reload();
  await expect(field(page, 'Reply')).toHaveValue('Oak is 8,400');
});

test('on a full device, a new thread and its file are refused and the form stays', async ({
  server,
  ops,
  signIn,
}) => {
  const page = await signIn(ops.ana, `/w/${ops.id}/new`);
  await field(page, 'Subject').fill('Papers');
  const free = await fillDevice(page);
  await attachDocuments(page, pdf('plan.pdf'));
  await expect(text(page, NOT_SAVED)).toBeVisible();
  await expect(text(page, 'plan.pdf')).toBeHidden();
  await button(page, 'Save').click();
  await expect(text(page, FAILING)).toBeVisible();
  await expect(field(page, 'Subject')).toHaveValue('Papers');

  await free();
  await button(page, 'Save').click();
  const subjects = async () => (await server.sql.query('select subject from threads')).rows;
  await expect.poll(subjects).toEqual([{ subject: 'Papers' }]);
});

test('on a full device, a reminder is refused and its sheet stays', async ({ ops, signIn }) => {
  const page = await signIn(ops.ben, '/reminders');
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill('Call the accountant');
  const free = await fillDevice(page);
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText(NOT_SAVED);

  await free();
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Call the accountant' })).toHaveCount(1);
});

test('a store that the browser clears is reported at once, and its outbox is still sent', async ({
  server,
  ops,
  quote,
  page,
}) => {
  const network = await networkOf(page);
  await page.goto(quote.path);
  await submitSignIn(page, ops.ben);
  await send(page, 'On it');
  await network.cut();
  await send(page, 'Oak is 8,400');
  await onDevice(page, 'Oak is 8,400');

  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: server.url,
    storageTypes: 'indexeddb',
  });
  await expect(text(page, 'The browser has closed this app’s storage.')).toBeVisible();
  await network.restore();
  await expect.poll(quote.stored).toEqual(['On it', 'Oak is 8,400']);

  await page.reload();
  await send(page, 'Pine is 5,100');
  await expect.poll(quote.stored).toEqual(['On it', 'Oak is 8,400', 'Pine is 5,100']);
});

test('a store that cannot be opened is explained, and then asked to persist', async ({
  ops,
  page,
}) => {
  await page.goto('/reminders');
  const storage = await page.evaluateHandle(() => {
    const state = { allowed: false, askedToPersist: false };
    const open = indexedDB.open.bind(indexedDB);
    indexedDB.open = (...args) => {
      if (!state.allowed) throw new DOMException('Denied', 'SecurityError');
      return open(...args);
    };
    navigator.storage.persist = async () => (state.askedToPersist = true);
    return state;
  });
  await submitSignIn(page, ops.ana);
  await expect(text(page, 'This device’s storage can’t be opened')).toBeVisible();
  await expect(text(page, 'The error was “Denied”.')).toBeVisible();

  await storage.evaluate((state) => void (state.allowed = true));
  await button(page, 'Try again').click();
  await expect(text(page, 'No reminders')).toBeVisible();
  expect(await storage.jsonValue()).toMatchObject({ askedToPersist: true });
});

test('a browser that cannot be asked to persist still opens the store', async ({ ops, page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'storage'));
  await page.goto('/reminders');
  await submitSignIn(page, ops.ana);
  await expect(text(page, 'No reminders')).toBeVisible();
});
