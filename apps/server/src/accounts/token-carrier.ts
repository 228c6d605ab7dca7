import { createHmac } from 'node:crypto';
import { TRANSPORT_HEADER } from '@ttt/core/accounts/schemas';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { SESSION_SECONDS } from './backend.ts';

/** Carries the long-lived token: in the body for a phone, otherwise in a cookie. Never both. */
export function createTokenCarrier(secret: string) {
  // Cookies ignore ports, so each installation names its own.
  const name = `ttt_${createHmac('sha256', secret).update('cookie name').digest('hex').slice(0, 12)}`;

  const inBody = (c: Context) => c.req.header(TRANSPORT_HEADER) === 'body';

  function attributes(c: Context) {
    // The page's origin says HTTPS even when a proxy has taken the TLS off.
    const secure = (c.req.header('Origin') ?? c.req.url).startsWith('https:');
    return { path: '/auth', httpOnly: true, sameSite: 'Strict', secure } as const;
  }

  return {
    read: (c: Context, body: { refreshToken?: string } = {}) =>
      inBody(c) ? body.refreshToken : getCookie(c, name),

    /** Gives the fields to add to the reply. */
    write(c: Context, refreshToken: string): { refreshToken?: string } {
      if (inBody(c)) return { refreshToken };
      setCookie(c, name, refreshToken, { ...attributes(c), maxAge: SESSION_SECONDS });
      return {};
    },

    clear(c: Context) {
      if (!inBody(c)) deleteCookie(c, name, attributes(c));
    },
  };
}

export type TokenCarrier = ReturnType<typeof createTokenCarrier>;
