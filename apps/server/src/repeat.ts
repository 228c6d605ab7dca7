import { setTimeout as sleep } from 'node:timers/promises';
import { within } from './within.ts';

const stopGraceMs = 3000;

/** Calls `turn`, which gives how many milliseconds to wait, until it is stopped. */
export function repeat(turn: (stopping: AbortSignal) => Promise<number>) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) await sleep(await turn(signal), undefined, { signal }).catch(() => {});
  })();
  return {
    async stop() {
      stopping.abort();
      await within(stopGraceMs, loop).catch(() => {});
    },
  };
}
