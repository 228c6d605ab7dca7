import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { openGateway } from '@ttt/server/gateway/gateway';
import { listen } from '@ttt/server/http-server';
import { createLog } from '@ttt/server/log';
import { readSettings } from '@ttt/server/settings';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createTestDatabase } from '../support/cluster.ts';
import { hostedEnvironment } from './environment.ts';

/**
 * A stand-in for a Supabase project, which is our own gateway trusting an ES256 key, and a mail
 * server. `env` is what an operator would give each hosted copy.
 */
export async function startProject() {
  const mails: { to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      void buffer(stream).then(async (raw) => {
        const { text = '' } = await PostalMime.parse(raw);
        mails.push({ to: envelope.rcptTo[0].address, text });
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const database = await createTestDatabase();
  const dataDir = mkdtempSync(join(tmpdir(), 'ttt-project-'));
  const { signingKey } = readSettings({}, hostedEnvironment).supabase!;
  const log = createLog({ logLevel: 'error' });
  const settings = readSettings({ port: 0, dataDir }, {});
  const platform = await openGateway(settings, { databaseUrl: database.url, signingKey }, log);
  const http = await listen(platform.gateway!.routes, settings);
  const realtime = platform.gateway!.serveRealtime(http.server);

  return {
    url: http.url,
    sql: platform.database.pool,
    mails,
    codeFor: (email) => mails.findLast(({ to }) => to === email)?.text.match(/^\d{6}$/m)?.[0],
    env: {
      ...hostedEnvironment,
      SUPABASE_URL: http.url,
      DATABASE_URL: database.url,
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as any).port}`,
      LOG_LEVEL: 'error',
    },
    async stop() {
      realtime.close();
      smtp.close();
      await http.close();
      await platform.database.close();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
