import { z } from 'zod';
import { request, type ApiOptions } from './api.ts';
import { deviceClock } from '../clock.ts';
import type { SavedSessionStore } from './saved-session.ts';

const RETRY_MS = 30_000;

/** Tells the server of sign-outs, which take effect on the device without waiting for it. */
export function createSignOuts(api: ApiOptions, saved: SavedSessionStore) {
  const { clock = deviceClock } = api;
  let delivery = Promise.resolve();
  let cancelRetry = () => {};
  let stopped = false;

  async function deliverAll() {
    cancelRetry();
    try {
      for (const { refreshToken } of (await saved.read()).toEnd) {
        await request(api, '/auth/sign-out', z.object({}), { refreshToken });
        await saved.update(({ toEnd }) => ({
          toEnd: toEnd.filter((session) => session.refreshToken !== refreshToken),
        }));
      }
    } catch {
      if (!stopped) cancelRetry = clock.after(RETRY_MS, deliver);
    }
  }

  function deliver() {
    delivery = delivery.then(deliverAll);
  }

  return {
    deliver,

    /** Keeps deliveries apart from a sign-in, whose new cookie they would otherwise end. */
    pauseFor<Result>(signIn: () => Promise<Result>): Promise<Result> {
      const result = delivery.then(signIn);
      delivery = result.then(
        () => {},
        () => {},
      );
      return result;
    },

    stop() {
      stopped = true;
      cancelRetry();
    },
  };
}
