import { clientMail } from '../mail/support/samples.ts';
import { mutate } from '../support/scene.ts';
import {
  attachDocuments,
  attachPhotos,
  download,
  drop,
  inspectImage,
  jpeg,
  pdf,
} from './support/files.ts';
import { expect, submitSignIn } from './support/fixtures.ts';
import { button, field, sheet, text } from './support/locators.ts';
import { networkOf } from './support/network.ts';
import { choose, message, send, test } from './support/threads.ts';

test('both sides of a conflict hear of it, and can apply their choice again', async ({
  page: ben,
  ops,
  quote,
  signIn,
}) => {
  const network = await networkOf(ben);
  await ben.goto(quote.path);
  await submitSignIn(ben, ops.ben);
  const ana = await signIn(ops.ana, quote.path);
  await expect(button(ben, 'Status: In progress')).toBeVisible();
  await network.cut();
  await choose(ben, 'Status: In progress', 'Resolved');
  await choose(ana, 'Status: In progress', 'Finished');
  await expect.poll(quote.status).toBe('finished');

  await network.restore();
  await expect(text(ben, 'Not saved in “Quote for client”')).toBeVisible();
  await expect(button(ben, 'Status: Finished')).toBeVisible();
  await expect(message(ben, 'You set status to Resolved')).toBeHidden();
  await button(ben, 'Review').click();
  await ben.reload();
  await expect(text(ben, 'A later change stands: Ana set status to Finished.')).toBeVisible();
  await button(ben, 'Apply again').click();
  await expect(text(ben, 'Nothing unsent')).toBeVisible();
  await expect(button(ana, 'Status: Resolved')).toBeVisible();

  await quote.change(ops.ana, 'set_status', { status: 'in_progress', seen: 0 });
  await expect(text(ben, 'had not seen it: Ana set status to In progress.')).toBeVisible();
  await button(ben, 'Dismiss').click();
  await expect(text(ben, 'Nothing unsent')).toBeVisible();
});

test('a thread for someone who has left shows its files, and goes whole to another', async ({
  page,
  server,
  ops,
}) => {
  const network = await networkOf(page);
  await page.goto(`/w/${ops.id}/new?assigneeId=${ops.ben.id}`);
  await submitSignIn(page, ops.ana);
  await field(page, 'Subject').fill('Survey');
  const plan = pdf('plan.pdf');
  await attachPhotos(page, await jpeg(page, 'site.jpg', 400, 300));
  await attachDocuments(page, plan);
  await expect(button(page, 'Remove plan.pdf')).toBeVisible();
  await network.cut();
  await button(page, 'Save').click();
  await send(page, 'And the cellar');
  await mutate(server, ops.ana, ops.id, 'remove_member', { user_id: ops.ben.id });

  await network.restore();
  await expect(text(page, 'This thread was not started')).toBeVisible();
  await button(page, 'Put it right').click();
  const item = page.getByRole('group', { name: 'Survey' });
  await expect(item).toContainText('Ben is no longer in this workspace.');
  await expect(item).toContainText('And the cellar');
  await expect(button(page, 'Retry')).toBeHidden();
  expect(await inspectImage(page, 'View site.jpg')).toMatchObject({ width: 400 });
  expect(await download(page, 'plan.pdf')).toEqual({ name: plan.name, buffer: plan.buffer });

  await button(item, 'Choose assignee').click();
  await button(sheet(page), /^Ana/).click();
  await expect(text(page, 'Nothing unsent')).toBeVisible();
  const stored = 'select body, jsonb_array_length(attachments) as files from messages order by seq';
  await expect
    .poll(async () => (await server.sql.query(stored)).rows)
    .toEqual([
      { body: '', files: 2 },
      { body: 'And the cellar', files: null },
    ]);
});

test('a dropped mail that was refused shows what it set aside', async ({ page, server, ops }) => {
  const network = await networkOf(page);
  await page.goto(`/w/${ops.id}/new?assigneeId=${ops.ben.id}`);
  await submitSignIn(page, ops.ana);
  await field(page, 'Subject').waitFor();
  await drop(page, 'Roof.eml', await clientMail({ html: `${'It leaks. '.repeat(600)}Call me.` }));
  await expect(button(page, 'Remove Rest of the mail.txt')).toBeVisible();
  await network.cut();
  await button(page, 'Save').click();
  await mutate(server, ops.ana, ops.id, 'remove_member', { user_id: ops.ben.id });

  await network.restore();
  await button(page, 'Put it right').click();
  const item = page.getByRole('group', { name: 'Roof repair' });
  await button(item, 'Show the rest of the mail').click();
  await expect(text(sheet(page), /It leaks\. Call me\.$/)).toBeVisible();
});
