import { expect, submitSignIn, test } from './support/fixtures.ts';
import { text } from './support/locators.ts';
import { createThread } from '../support/scene.ts';

test('two devices in different zones do not take turns', async ({ browser, server, ops }) => {
  const { id, ana, ben } = ops;
  const saved = async () =>
    (await server.sql.query('select * from public.users where id = $1', [ben.id])).rows[0];
  const told = [];
  async function openIn(timezoneId) {
    const page = await browser.newPage({ baseURL: server.url, timezoneId });
    page.on('request', (request) => {
      if (request.postData()?.includes('set_time_zone')) told.push(timezoneId);
    });
    await page.goto('/');
    await submitSignIn(page, ben);
    await expect.poll(() => told.at(-1)).toBe(timezoneId);
    await expect.poll(saved).toMatchObject({ time_zone: timezoneId });
    return page;
  }
  await using laptop = await openIn('Europe/Berlin');
  await using phone = await openIn('America/New_York');

  await createThread(server, id, { subject: 'Quote', from: ana, to: ben });
  for (const page of [laptop, phone]) await expect(text(page, 'Quote')).toBeVisible();
  expect(told).toEqual(['Europe/Berlin', 'America/New_York']);
});
