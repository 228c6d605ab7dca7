import { email as emailSchema } from '@ttt/core/accounts/schemas';
import type { Database } from '../database/database.ts';
import { mintAccessToken } from '../gateway/tokens.ts';
import type { Log } from '../log.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Secrets } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import type { OpenSession } from './backend.ts';
import { createBetterAuthBackend } from './better-auth.ts';
import { createRoutes } from './routes.ts';
import { createThrottle } from './throttle.ts';
import { createTokenCarrier } from './token-carrier.ts';

interface AccountsOptions {
  database: Database;
  settings: Settings;
  secrets: Secrets;
  mailer: Mailer;
  log: Log;
}

export function createAccounts({ database, settings, secrets, mailer, log }: AccountsOptions) {
  const backend = createBetterAuthBackend(database.pool, secrets.accounts);

  async function ensureUser({ userId, email }: OpenSession, displayName?: string) {
    await database.asOwner((client) =>
      client.query('select app.ensure_user($1, $2, $3)', [userId, email, displayName]),
    );
  }

  return {
    /** Mounted at /auth. */
    routes: createRoutes({
      backend,
      throttle: createThrottle(database.pool),
      carrier: createTokenCarrier(secrets.accounts),
      mailer,
      settings,
      log,
      ensureUser,
      mintAccessToken: (userId) =>
        mintAccessToken(secrets.jwt, userId, settings.accessTokenSeconds),
    }),

    /** Makes an account without mailing its code, as for the demo. Gives the user's id. */
    async createVerifiedUser(user: { email: string; password: string; displayName: string }) {
      const email = emailSchema.parse(user.email);
      const code = await backend.createCode(email);
      const session = await backend.signInWithCode(email, code, user.password);
      if (!session) throw new Error('A new code was refused.');
      await ensureUser(session, user.displayName);
      await backend.signOut(session.refreshToken);
      return session.userId;
    },
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
