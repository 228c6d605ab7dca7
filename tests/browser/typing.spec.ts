import { expect, test } from './support/fixtures.ts';
import { button, field, heading, text } from './support/locators.ts';
import { mutate } from '../support/scene.ts';

test('a dismissed chip stays dismissed, in every tab, and an offer waits for a tap', async ({
  ops,
  signIn,
}) => {
  const page = await signIn(ops.ana, `/w/${ops.id}/new`);
  await field(page, 'Subject').fill('Tell @ben the oak comes tomorrow');
  await button(page, 'Undo: Due tomorrow').click();
  const other = await page.context().newPage();
  await other.goto(page.url());
  await expect(field(other, 'Subject')).toHaveValue('Tell @ben the oak comes tomorrow');
  await expect(button(other, 'Add due date')).toBeVisible();
  await expect(button(other, /^Assignee: Ana/)).toBeVisible();

  await button(other, 'Set: To Ben').click();
  await expect(button(page, 'Assignee: Ben')).toBeVisible();
  await button(other, 'Save').click();
  await expect(heading(other, 'Tell @ben the oak comes tomorrow')).toBeVisible();
  await expect(field(page, 'Subject')).toHaveValue('');
});

test('words that were dismissed, deleted and typed again are read again', async ({
  ops,
  signIn,
}) => {
  const page = await signIn(ops.ana, `/w/${ops.id}/new`);
  const chip = button(page, /^Undo: .*tomorrow/i);
  async function dismissAndRetype(line) {
    await line.fill('Call Jo tomorrow');
    await chip.click();
    await line.fill('Ring Jo tomorrow');
    await expect(chip).toBeHidden();
    await line.clear();
    await line.fill('Order oak tomorrow');
    await expect(chip).toBeVisible();
  }

  await dismissAndRetype(field(page, 'Subject'));
  await page.goto('/reminders');
  await button(page, 'New reminder').click();
  await dismissAndRetype(field(page, 'Title'));
});

test('Save waits until it is clear who and which day are meant', async ({
  server,
  ops,
  signIn,
}) => {
  await mutate(server, ops.ana, ops.ana.id, 'update_profile', { display_name: 'Sam Hill' });
  await mutate(server, ops.ben, ops.ben.id, 'update_profile', { display_name: 'Sam Lee' });
  const page = await signIn(ops.ana, `/w/${ops.id}/new`);
  // That day is a Tuesday.
  await field(page, 'Subject').fill('@sam rota by Friday 31 Jan 2090');
  await button(page, 'Save').click();
  await expect(text(page, 'Who do you mean? Choose one, then save.')).toBeVisible();
  await page.getByRole('radio', { name: 'Sam Lee' }).click();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /^Fri.* 3 Feb/ }).click();
  await button(page, 'Save').click();
  await expect(heading(page, 'rota')).toBeVisible();
  await expect
    .poll(
      async () => (await server.sql.query('select assignee_id, due_on::text from threads')).rows,
    )
    .toEqual([{ assignee_id: ops.ben.id, due_on: '2090-02-03' }]);
});
