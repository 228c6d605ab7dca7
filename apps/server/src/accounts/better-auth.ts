import { createHmac } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES, PASSWORD_MAX } from '@ttt/core/accounts/schemas';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import { SESSION_SECONDS, type AccountBackend, type OpenSession } from './backend.ts';

const WRONG_CREDENTIALS = new Set([
  'INVALID_EMAIL_OR_PASSWORD',
  'INVALID_OTP',
  'OTP_EXPIRED',
  'TOO_MANY_ATTEMPTS',
]);

export function createBetterAuthBackend(pool: Pool, secret: string): AccountBackend {
  const { api, $context } = configure(pool, secret);

  const createCode = (email: string) =>
    api.createVerificationOTP({ body: { email, type: 'sign-in' } });

  const redeem = (email: string, otp: string) =>
    opened(api.signInEmailOTP({ body: { email, otp }, returnHeaders: true }));

  const findSession = (refreshToken: string) =>
    api.getSession({ headers: { authorization: `Bearer ${encodeURIComponent(refreshToken)}` } });

  return {
    createCode,

    async signInWithCode(email, code, password) {
      const session = await redeem(email, code);
      if (!session || password === undefined) return session;
      // The library's reset swaps the password and ends every session in one transaction. The
      // address was just proved, so the two further codes that this takes never leave the server.
      const otp = await api.createVerificationOTP({ body: { email, type: 'forget-password' } });
      await api.resetPasswordEmailOTP({ body: { email, otp, password } });
      return redeem(email, await createCode(email));
    },

    signInWithPassword: (email, password) =>
      opened(api.signInEmail({ body: { email, password }, returnHeaders: true })),

    async refresh(refreshToken) {
      const found = await findSession(refreshToken);
      return found && { userId: found.user.id, email: found.user.email, refreshToken };
    },

    async signOut(refreshToken) {
      // The library's own sign-out reports success even when the database fails.
      const found = await findSession(refreshToken);
      if (found) await (await $context).internalAdapter.deleteSession(found.session.token);
    },

    async deleteUser(email) {
      const { internalAdapter } = await $context;
      const found = await internalAdapter.findUserByEmail(email);
      if (found) await internalAdapter.deleteUser(found.user.id);
    },
  };
}

function configure(pool: Pool, secret: string) {
  return betterAuth({
    secret,
    // Required, but unused: none of the library's routes is served.
    baseURL: 'http://localhost',
    database: {
      dialect: new PostgresDialect({ pool }),
      type: 'postgres',
      schemaName: 'accounts',
      transaction: true,
    },
    advanced: { database: { generateId: 'uuid', validateSchema: false } },
    telemetry: { enabled: false },
    logger: { disabled: true },
    session: { expiresIn: SESSION_SECONDS },
    emailAndPassword: {
      enabled: true,
      // The policy is ours, and is applied before any back end.
      minPasswordLength: 1,
      maxPasswordLength: PASSWORD_MAX * 2,
      revokeSessionsOnPasswordReset: true,
    },
    plugins: [
      // With signed tokens and keyed hashes, a copy of the database alone signs nobody in.
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: 5,
        storeOTP: { hash: async (otp) => createHmac('sha256', secret).update(otp).digest('hex') },
        sendVerificationOTP: () => Promise.reject(new Error('Codes are mailed by our routes.')),
      }),
    ],
  });
}

async function opened(
  signIn: Promise<{ headers: Headers; response: { user: { id: string; email: string } } }>,
): Promise<OpenSession | null> {
  try {
    const { headers, response } = await signIn;
    const refreshToken = headers.get('set-auth-token');
    if (!refreshToken) throw new Error('better-auth opened a session without a token.');
    return { userId: response.user.id, email: response.user.email, refreshToken };
  } catch (error) {
    if (isAPIError(error) && WRONG_CREDENTIALS.has(error.body?.code ?? '')) return null;
    throw error;
  }
}
