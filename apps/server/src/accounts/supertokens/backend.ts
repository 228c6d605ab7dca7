import type { Pool } from 'pg';
import type { RecipeUserId } from 'supertokens-node';
import type { SuperTokensSettings } from '../../hosted/settings.ts';
import { within } from '../../within.ts';
import type { AccountBackend } from '../backend.ts';
import { createCode, spendCode } from './codes.ts';
import { checkPassword, deleteUser, findOrCreateUser, setPassword } from './passwords.ts';
import { configureSdk } from './sdk.ts';
import { createSessions } from './sessions.ts';

/** The SDK has no time-out of its own, and the app gives up after 15 seconds. */
const TIMEOUT_MS = 10_000;

export function createSuperTokensBackend(
  pool: Pool,
  secret: string,
  settings: SuperTokensSettings,
): AccountBackend {
  configureSdk(settings);
  const sessions = createSessions(secret);

  async function signInWithCode(email: string, code: string, password?: string) {
    if (!(await spendCode(pool, email, code))) return null;
    const coreUser = await findOrCreateUser(email);
    if (password !== undefined) {
      await setPassword(coreUser, password);
      // The core leaves them alive.
      await sessions.endAll(coreUser);
    }
    return open(coreUser, email);
  }

  async function signInWithPassword(email: string, password: string) {
    const coreUser = await checkPassword(email, password);
    return coreUser && open(coreUser, email);
  }

  // Someone who was here before the move to SuperTokens keeps their id, and so their work.
  async function open(coreUser: RecipeUserId, email: string) {
    const { rows } = await pool.query<{ id: string }>(
      'select id from public.users where email = $1',
      [email],
    );
    return sessions.open(coreUser, rows[0]?.id ?? coreUser.getAsString(), email);
  }

  return {
    createCode: (email) => within(TIMEOUT_MS, createCode(pool, email)),
    signInWithCode: (...input) => within(TIMEOUT_MS, signInWithCode(...input)),
    signInWithPassword: (...input) => within(TIMEOUT_MS, signInWithPassword(...input)),
    refresh: (token) => within(TIMEOUT_MS, sessions.refresh(token)),
    signOut: (token) => within(TIMEOUT_MS, sessions.end(token)),
    deleteUser: (email) => within(TIMEOUT_MS, deleteUser(email)),
  };
}
