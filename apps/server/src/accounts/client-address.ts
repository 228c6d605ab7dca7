import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Anyone can send a header, so one is believed only when the operator's proxy is said to set it. */
export function clientAddress(c: Context, proxyHeader: string | undefined): string {
  // A proxy appends what it saw. Earlier entries are the client's own claims.
  const forwarded = proxyHeader && c.req.header(proxyHeader)?.split(',').at(-1)?.trim();
  if (forwarded) return forwarded;
  // A serverless function is given no connection.
  return (c.env && getConnInfo(c).remote.address) ?? '';
}
