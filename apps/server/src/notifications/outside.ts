import { lookup } from 'node:dns/promises';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { within } from '../within.ts';
import type { PushSettings } from './settings.ts';

export class ForbiddenAddress extends Error {}

/** False for loopback, private, link-local and every other special range, however it is written. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  const global = parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3'));
  return global && parsed.range() === 'unicast';
}

interface Post {
  endpoint: string;
  headers: Record<string, string>;
  body: Buffer | null;
}

/**
 * Posts to an address that a user gave. It connects to just the addresses that it has checked, so a
 * name cannot be pointed inwards in between. It follows no redirect and reads no body.
 */
export async function postOutside(
  { endpoint, headers, body }: Post,
  { trustedPushOrigin, timeoutMs }: Pick<PushSettings, 'trustedPushOrigin' | 'timeoutMs'>,
): Promise<{ status: number; retryAfter?: string }> {
  const url = new URL(endpoint);
  const checked = url.origin === trustedPushOrigin ? undefined : await publicLookup(url, timeoutMs);
  const send = url.protocol === 'https:' ? httpsRequest : httpRequest;
  const signal = AbortSignal.timeout(timeoutMs);

  return new Promise((resolve, reject) => {
    send(url, { method: 'POST', headers, lookup: checked, signal, agent: false }, (response) => {
      resolve({ status: response.statusCode ?? 0, retryAfter: response.headers['retry-after'] });
      response.destroy();
    })
      .on('error', reject)
      .end(body);
  });
}

async function publicLookup(url: URL, timeoutMs: number): Promise<LookupFunction> {
  if (url.protocol !== 'https:') throw new ForbiddenAddress();
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = await within(timeoutMs, lookup(host, { all: true }));
  const [first] = addresses;
  if (!first || !addresses.every(({ address }) => isPublicAddress(address))) {
    throw new ForbiddenAddress();
  }
  return (_host, { all }, done) =>
    all ? done(null, addresses) : done(null, first.address, first.family);
}
