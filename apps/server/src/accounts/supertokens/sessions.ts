import { createHmac, timingSafeEqual } from 'node:crypto';
import type { RecipeUserId } from 'supertokens-node';
import Session, { type SessionContainer } from 'supertokens-node/recipe/session';
import { z } from 'zod';
import type { OpenSession } from '../backend.ts';
import { tenantId } from './sdk.ts';

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

const sessionData = z.object({
  userId: z.string(),
  email: z.string(),
  coreToken: z.string(),
  renewedAt: z.number(),
});

type SessionData = z.output<typeof sessionData>;

/**
 * The core's refresh token changes at each use, and an old one counts as stolen: tabs that refresh
 * together would sign each other out. So that token stays in the session's data in the core, and
 * the device holds the session's handle, signed.
 */
export function createSessions(secret: string) {
  const sign = (handle: string) =>
    `${handle}.${createHmac('sha256', secret).update(`session ${handle}`).digest('base64url')}`;

  function handleOf(token: string): string | undefined {
    const [handle = ''] = token.split('.');
    const [given, expected] = [Buffer.from(token), Buffer.from(sign(handle))];
    return given.length === expected.length && timingSafeEqual(given, expected)
      ? handle
      : undefined;
  }

  return {
    async open(coreUser: RecipeUserId, userId: string, email: string): Promise<OpenSession> {
      const session = await Session.createNewSessionWithoutRequestResponse(tenantId, coreUser);
      // Only the use of a successor extends a session, so one is fetched straight away.
      await renew(session.getHandle(), { userId, email, coreToken: coreTokenOf(session) });
      return { userId, email, refreshToken: sign(session.getHandle()) };
    },

    async refresh(refreshToken: string): Promise<OpenSession | null> {
      const handle = handleOf(refreshToken);
      const session = handle && (await Session.getSessionInformation(handle));
      if (!session || session.expiry < Date.now()) return null;
      const data = sessionData.parse(session.sessionDataInDatabase);
      if (Date.now() - data.renewedAt > RENEW_AFTER_MS) {
        // The core has just vouched for the session. A later refresh tries this again.
        await renew(handle, data).catch(() => {});
      }
      return { userId: data.userId, email: data.email, refreshToken };
    },

    async end(refreshToken: string): Promise<void> {
      const handle = handleOf(refreshToken);
      if (handle) await Session.revokeSession(handle);
    },

    async endAll(coreUser: RecipeUserId): Promise<void> {
      await Session.revokeAllSessionsForUser(coreUser.getAsString());
    },
  };
}

async function renew(handle: string, data: Omit<SessionData, 'renewedAt'>) {
  const next = await Session.refreshSessionWithoutRequestResponse(data.coreToken, true);
  const renewed: SessionData = { ...data, coreToken: coreTokenOf(next), renewedAt: Date.now() };
  await Session.updateSessionDataInDatabase(handle, renewed);
}

function coreTokenOf(session: SessionContainer): string {
  return z.string().parse(session.getAllSessionTokensDangerously().refreshToken);
}
