import { startTestServer } from '../support/server.ts';
import { expect, submitSignIn } from './support/fixtures.ts';
import { heading } from './support/locators.ts';
import { test as base, message, row, send } from './support/threads.ts';

const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async server({}, provide) {
    const server = await startTestServer({ accessTokenSeconds: 4 });
    await provide(server);
    await server.stop();
  },
});

test('Acceptance 11: session', async ({ page, server, ops, quote }) => {
  let token = '';
  page.on('request', (request) => {
    token = request.headers().authorization?.replace('Bearer ', '') ?? token;
  });
  await page.clock.install();
  await page.goto('/');
  await submitSignIn(page, ops.ben);
  await expect(row(page, 'Quote for client')).toBeVisible();

  // The device sleeps, so no timer renews the token, and the server comes to refuse it.
  const asleepAt = (await page.evaluate(() => Date.now())) + 5000;
  await page.clock.pauseAt(asleepAt);
  const statusWith = async () => (await server.supabase({ token }).rpc('my_workspaces')).status;
  await expect.poll(statusWith).toBe(401);
  const expired = token;
  await quote.post(ops.ana, 'Sent while you were away');
  await page.clock.setSystemTime(asleepAt + 61 * 60_000);
  await page.clock.resume();

  await row(page, 'Quote for client').click();
  await expect(message(page, 'Sent while you were away')).toBeVisible();
  await send(page, 'Back now');
  await expect.poll(quote.stored).toContain('Back now');
  expect(token).not.toBe(expired);
  await expect(heading(page, 'Sign in')).toBeHidden();
});
