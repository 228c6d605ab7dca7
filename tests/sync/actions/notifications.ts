import { setTimeZone, updateNotifications } from '@ttt/core/notifications/mutations';
import { change } from '@ttt/core/sync/client';
import type { Action } from '../support/actions.ts';

export const changeNotifications: Action = {
  weight: 1,
  run: ({ client, random }) =>
    client.mutate(
      client.userId,
      change(
        updateNotifications,
        random.chance(0.5)
          ? { notify_replies: random.chance(0.5), mail_digest: random.chance(0.5) }
          : { quiet_from: 1320, quiet_to: 420, quiet_days: random.pick([[], [6, 7]]) },
      ),
    ),
};

export const travel: Action = {
  weight: 1,
  run: ({ client, random }) =>
    client.mutate(
      client.userId,
      change(setTimeZone, { time_zone: random.pick(['Europe/Berlin', 'America/New_York']) }),
    ),
};
