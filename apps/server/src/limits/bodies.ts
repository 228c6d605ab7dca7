import { shareOut } from './shares.ts';
import { TooBusy } from './too-busy.ts';

const MIB = 1024 * 1024;
/** An outbox's batch is smaller in any script, and gets through however many large ones wait. */
const LARGE_BYTES = 64 * 1024;

/** A body stays in memory until its call is answered, so only so many large ones are let in. */
export function limitBodiesHeld() {
  const take = shareOut({ each: 16 * MIB, inAll: 64 * MIB });
  return async <T>(userId: string | undefined, bytes: number, answer: () => Promise<T>) => {
    if (bytes < LARGE_BYTES) return answer();
    const giveBack = take(userId ?? '', bytes);
    if (!giveBack) throw new TooBusy('Too many large calls at once.');
    return answer().finally(giveBack);
  };
}
