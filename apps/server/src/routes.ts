import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Accounts } from './accounts/accounts.ts';
import type { Database } from './database/database.ts';
import { publicOrigin } from './gateway/origin.ts';
import { rpcRoutes } from './gateway/rpc.ts';
import { anonKey, type VerifyToken } from './gateway/tokens.ts';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';
import { securityHeaders } from './web/security-headers.ts';
import { webAppRoutes } from './web/web-app.ts';

interface Parts {
  settings: Settings;
  database: Database;
  accounts: Accounts;
  verifyToken: VerifyToken;
  log: Log;
}

/** Everything that the server answers over HTTP, as a fetch handler. */
export async function createRoutes({ settings, database, accounts, verifyToken, log }: Parts) {
  const app = new Hono();
  // First, so that the busiest route passes through no middleware. It sets its own headers.
  app.route('/rest/v1/rpc', await rpcRoutes(database, verifyToken, log));

  app.use(securityHeaders(settings));
  app.get('/health', (c) =>
    database.pool.query('select').then(
      () => c.json({ status: 'ok' }),
      () => c.json({ status: 'database unavailable' }, 503),
    ),
  );
  app.get('/config', (c) => {
    c.header('Cache-Control', 'no-store');
    return c.json({ supabaseUrl: publicOrigin(c, settings), supabaseKey: anonKey });
  });
  app.route('/auth', accounts.routes);
  app.route('/', webAppRoutes(settings.webDir));

  app.notFound((c) => c.json({ message: 'Not found.' }, 404));
  app.onError((err, c) => {
    if (err instanceof HTTPException) return err.getResponse();
    log.error({ err, path: c.req.path }, 'A request failed');
    return c.json({ message: 'Something went wrong on the server.' }, 500);
  });
  return app;
}
