import { createAccounts, type Accounts } from './accounts/accounts.ts';
import { bootstrap } from './database/bootstrap.ts';
import { openDatabase, type Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { createAuthorizer } from './gateway/realtime/authorize.ts';
import { serveRealtime } from './gateway/realtime/realtime.ts';
import { Topics } from './gateway/realtime/topics.ts';
import { createTokenVerifier } from './gateway/tokens.ts';
import { listen } from './http-server.ts';
import { startWorker } from './jobs/worker.ts';
import { createLog } from './log.ts';
import { createMailer } from './mail/mailer.ts';
import { createRoutes } from './routes.ts';
import { loadSecrets } from './secrets.ts';
import type { Settings } from './settings.ts';
import { createInviteMailHandler } from './workspaces/invite-mail.ts';

export interface Server {
  url: string;
  database: Database;
  accounts: Accounts;
  /** Lets requests and jobs in progress finish. Safe to call twice. */
  stop(): Promise<void>;
}

/** Brings the database up to date, then serves the API, Realtime and the web app on one port. */
export async function startServer(
  settings: Settings,
  { databaseUrl }: { databaseUrl: string },
): Promise<Server> {
  const log = createLog(settings);
  const secrets = loadSecrets(settings.dataDir);
  await bootstrap(databaseUrl);
  const files = await migrate(databaseUrl);
  log.debug({ files }, 'The database is up to date');

  const topics = new Topics();
  const database = openDatabase(databaseUrl, log, (broadcast) => topics.deliver(broadcast));
  try {
    const mailer = createMailer(settings, log);
    const accounts = createAccounts({ database, settings, secrets, mailer, log });
    const verifyToken = createTokenVerifier(secrets.jwt);
    const routes = await createRoutes({ settings, database, accounts, verifyToken, log });
    const http = await listen(routes, settings);
    const authorize = createAuthorizer(database.pool, verifyToken, log);
    const realtime = serveRealtime(http.server, topics, authorize);
    const handlers = { invite_mail: createInviteMailHandler({ database, settings, mailer }) };
    const worker = startWorker(database.pool, handlers, log);

    let stopped: Promise<void> | undefined;
    const stop = async () => {
      realtime.close();
      await Promise.all([http.close(), worker.stop()]);
      await database.close();
    };
    return { url: http.url, database, accounts, stop: () => (stopped ??= stop()) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
