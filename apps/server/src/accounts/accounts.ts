import { email as emailSchema } from '@ttt/core/accounts/schemas';
import { createAccountDeletion } from '../deletion/accounts.ts';
import { mintAccessToken } from '../gateway/tokens.ts';
import type { Log } from '../log.ts';
import type { Mailer } from '../mail/mailer.ts';
import { forgetDevicesOf } from '../notifications/devices.ts';
import type { Platform } from '../platform.ts';
import type { Settings } from '../settings.ts';
import type { OpenSession } from './backend.ts';
import { barrierTo } from './barriers.ts';
import { createCodeSender } from './code-sender.ts';
import { createRoutes } from './routes.ts';
import { createThrottle } from './throttle.ts';
import { createTokenCarrier } from './token-carrier.ts';

interface AccountsOptions {
  platform: Platform;
  settings: Settings;
  mailer: Mailer;
  log: Log;
}

export async function createAccounts({ platform, settings, mailer, log }: AccountsOptions) {
  const { database, signingKey, accountsSecret } = platform;
  const backend = await loadBackend(platform, settings);
  const deletion = createAccountDeletion(database, backend);

  async function ensureUser({ userId, email }: OpenSession, displayName?: string) {
    await database.asOwner((client) =>
      client.query('select app.ensure_user($1, $2, $3)', [userId, email, displayName]),
    );
  }

  return {
    /** Mounted at /auth. */
    routes: createRoutes({
      backend,
      deletion,
      throttle: createThrottle(database.pool),
      carrier: createTokenCarrier(accountsSecret),
      mailer,
      sendCode: createCodeSender(database.pool, mailer, log),
      settings,
      log,
      ensureUser,
      barrierTo: (email) => barrierTo(database.pool, settings, email),
      forgetDevices: (userId) => forgetDevicesOf(database.pool, userId),
      mintAccessToken: (userId) => mintAccessToken(signingKey, userId, settings.accessTokenSeconds),
    }),

    eraseCredentials: deletion.handler,

    /** Makes a known account without mailing its code, as for the demo. Gives the user's id. */
    async createVerifiedUser(user: { email: string; password: string; displayName: string }) {
      const email = emailSchema.parse(user.email);
      const code = await backend.createCode(email);
      const session = await backend.signInWithCode(email, code, user.password);
      if (!session) throw new Error('A new code was refused.');
      await ensureUser(session, user.displayName);
      await database.pool.query('select app.vouch_for($1)', [email]);
      await backend.signOut(session.refreshToken);
      return session.userId;
    },
  };
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>;

/** Each library is large, so only the one in use is loaded. */
async function loadBackend({ database, accountsSecret }: Platform, { superTokens }: Settings) {
  if (superTokens) {
    const { createSuperTokensBackend } = await import('./supertokens/backend.ts');
    return createSuperTokensBackend(database.pool, accountsSecret, superTokens);
  }
  const { createBetterAuthBackend } = await import('./better-auth.ts');
  return createBetterAuthBackend(database.pool, accountsSecret);
}
