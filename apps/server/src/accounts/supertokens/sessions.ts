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

interface SessionName {
  handle: string;
  /** The user's id in the core. */
  owner: string;
}

type SessionData = z.output<typeof sessionData>;

/**
 * The core's refresh token changes at each use, and an old one counts as stolen: tabs that refresh
 * together would sign each other out. So that token stays in the session's data in the core, and
 * the device holds the session's handle, signed.
 */
export function createSessions(secret: string) {
  function sign({ handle, owner }: SessionName): string {
    const signature = createHmac('sha256', secret).update(`session ${handle} ${owner}`);
    return `${handle}.${owner}.${signature.digest('base64url')}`;
  }

  function read(token: string): SessionName | undefined {
    const [handle = '', owner = ''] = token.split('.');
    const [given, expected] = [Buffer.from(token), Buffer.from(sign({ handle, owner }))];
    const signed = given.length === expected.length && timingSafeEqual(given, expected);
    return signed ? { handle, owner } : undefined;
  }

  return {
    async open(coreUser: RecipeUserId, userId: string, email: string): Promise<OpenSession> {
      const session = await Session.createNewSessionWithoutRequestResponse(tenantId, coreUser);
      const handle = session.getHandle();
      // Only the use of a successor extends a session, so one is fetched straight away.
      await renew(handle, { userId, email, coreToken: coreTokenOf(session) });
      return { userId, email, refreshToken: sign({ handle, owner: coreUser.getAsString() }) };
    },

    async refresh(refreshToken: string): Promise<OpenSession | null> {
      const name = read(refreshToken);
      const session = name && (await find(name));
      if (!session || session.expiry < Date.now()) return null;
      const data = sessionData.parse(session.sessionDataInDatabase);
      if (Date.now() - data.renewedAt > RENEW_AFTER_MS) {
        // The core has just vouched for the session. A later refresh tries this again.
        await renew(session.sessionHandle, data).catch(() => {});
      }
      return { userId: data.userId, email: data.email, refreshToken };
    },

    async end(refreshToken: string): Promise<void> {
      const name = read(refreshToken);
      if (name) await Session.revokeSession(name.handle);
    },

    async endAll(coreUser: RecipeUserId): Promise<void> {
      await Session.revokeAllSessionsForUser(coreUser.getAsString());
    },
  };
}

async function find({ handle, owner }: SessionName) {
  const session = await Session.getSessionInformation(handle);
  if (session) return session;
  // The SDK reads any odd reply, such as a proxy's page, as "no such session". A list is proof.
  const alive = z.array(z.string()).parse(await Session.getAllSessionHandlesForUser(owner));
  if (alive.includes(handle))
    throw new Error('SuperTokens did not describe a session that it has.');
  return undefined;
}

async function renew(handle: string, data: Omit<SessionData, 'renewedAt'>) {
  const next = await Session.refreshSessionWithoutRequestResponse(data.coreToken, true);
  const renewed: SessionData = { ...data, coreToken: coreTokenOf(next), renewedAt: Date.now() };
  await Session.updateSessionDataInDatabase(handle, renewed);
}

function coreTokenOf(session: SessionContainer): string {
  return z.string().parse(session.getAllSessionTokensDangerously().refreshToken);
}
