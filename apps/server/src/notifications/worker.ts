import { setTimeout as sleep } from 'node:timers/promises';
import { within } from '../within.ts';
import type { ChannelParts } from './channel.ts';
import { createDispatcher } from './dispatcher.ts';

const pollMs = 500;
const stopGraceMs = 3000;

/** Runs the dispatcher in the server, unless the edge function has been given the job. */
export async function startAlertWorker(parts: ChannelParts) {
  const { pool, settings, log } = parts;
  const edge = await pool.query('select from private.edge_dispatcher');
  if (edge.rowCount) return { stop: async () => {} };
  if (settings.knockApiKey && !settings.knockChannelId) {
    log.warn('Knock cannot reach phones until KNOCK_EXPO_CHANNEL_ID is set');
  }

  const dispatcher = await createDispatcher(parts);
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) {
      const more = await dispatcher.turn().catch((err: unknown) => {
        log.warn({ err }, 'Could not read the alert queue');
      });
      if (!more) await sleep(pollMs, undefined, { signal }).catch(() => {});
    }
    await dispatcher.settled();
  })();

  return {
    async stop() {
      stopping.abort();
      await within(stopGraceMs, loop).catch(() => {
        log.warn('Stopped with push in progress, which will be sent again');
      });
    },
  };
}
