import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { VerifyToken } from '../gateway/tokens.ts';
import { TooBusy } from './too-busy.ts';

/**
 * Counts each use of a token: a call, an upload, a link or a join. The count is per user, so an
 * office behind one address shares nothing. All who have no token count as one.
 */
export function limitCalls(verifyToken: VerifyToken, perMinute: number): VerifyToken {
  const calls = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (token) => {
    const caller = await verifyToken(token);
    const { consumedPoints, msBeforeNext } = await calls.penalty(caller.userId ?? '');
    if (consumedPoints > perMinute) {
      throw new TooBusy('Too many calls in a minute.', Math.ceil(msBeforeNext / 1000));
    }
    return caller;
  };
}
