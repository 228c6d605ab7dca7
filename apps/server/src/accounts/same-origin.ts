import { AccountError } from '@ttt/core/accounts/account-error';
import type { Context, MiddlewareHandler } from 'hono';

/**
 * Refuses requests that a browser makes for another site's page. SameSite alone is not enough:
 * it counts other ports and sibling hosts as the same site, and does not stop a forged sign-in.
 */
export function sameOriginOnly(publicUrl: string | undefined): MiddlewareHandler {
  function isOurs(c: Context): boolean {
    const site = c.req.header('Sec-Fetch-Site');
    if (site) return site === 'same-origin';
    // On plain HTTP browsers send only Origin. Phones and scripts send neither.
    const origin = c.req.header('Origin');
    if (!origin) return true;
    const { host } = URL.parse(origin) ?? {};
    return [c.req.url, publicUrl].some((ours) => ours && new URL(ours).host === host);
  }

  return (c, next) => {
    if (!isOurs(c)) throw new AccountError('cross_site');
    return next();
  };
}
