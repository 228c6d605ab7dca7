import { snooze, wake } from '@ttt/core/snooze/actions';
import type { Action } from '../support/actions.ts';

export const snoozeOrWake: Action = {
  weight: 2,
  run: ({ client, random, thread }) =>
    thread &&
    (random.chance(0.3)
      ? wake(client, thread)
      : snooze(client, thread, random.pick(['reply', Date.UTC(2090, 0)]))),
};
