import { expect, onTestFinished, test } from 'vitest';
import { health } from '../cli/command.ts';
import { startTestServer } from '../support/server.ts';

test('a start that fails halfway gives up its port', async () => {
  const server = await startTestServer({ logLevel: 'silent' });
  onTestFinished(() => server.stop());
  await server.pause();
  await server.sql.query('drop function app.set_up_mail');
  await expect(server.resume()).rejects.toThrow('set_up_mail');
  expect(await health(server.url)).toBe('no answer');
});
