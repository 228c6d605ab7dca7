import { expect } from './support/fixtures.ts';
import { onDevice, row, test } from './support/threads.ts';

// Running zod and the schemas would make a start about a sixth slower.
test('the Inbox is drawn before zod has run', async ({ ops, quote, signIn }) => {
  await quote.post(ops.ana, 'Oak or **ash**?');
  const ben = await signIn(ops.ben);
  await expect(row(ben, 'Quote for client')).toBeVisible();
  await onDevice(ben, 'Oak or');
  await ben.addInitScript(() => {
    const watcher = new MutationObserver(() => {
      if (!document.body?.textContent.includes('Oak or ash?')) return;
      watcher.disconnect();
      window.zodRanFirst = '__zod_globalRegistry' in window;
    });
    watcher.observe(document, { subtree: true, childList: true });
  });
  await ben.reload();
  await expect.poll(() => ben.evaluate(() => '__zod_globalRegistry' in window)).toBe(true);
  await expect(row(ben, 'Quote for client')).toBeVisible();
  expect(await ben.evaluate(() => window.zodRanFirst)).toBe(false);
});
