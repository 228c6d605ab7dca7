import { expect, submitSignIn } from './support/fixtures.ts';
import { row, test } from './support/threads.ts';

test('an app that is older than its store says so', async ({ page, ops, quote: _quote }) => {
  await page.goto('/');
  await submitSignIn(page, ops.ben);
  await expect(row(page, 'Quote for client')).toBeVisible();

  // As a later release would, if it added an index.
  await page.evaluate(async (userId) => {
    const { name, version } = (await indexedDB.databases()).find((one) =>
      one.name.endsWith(userId),
    );
    const opening = indexedDB.open(name, version + 1);
    await new Promise((resolve) => opening.addEventListener('success', resolve));
  }, ops.ben.id);
  await page.reload();
  await expect(page.getByText('Update the app to open your work')).toBeVisible();
});
