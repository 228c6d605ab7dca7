import { markActivityRead } from '@ttt/core/activity/actions';
import { loadActivity, loadActivityTexts } from '@ttt/core/activity/pages';
import { activityEntries, unreadActivity } from '@ttt/core/activity/queries';
import type { Action } from '../support/actions.ts';

export const readActivity: Action = {
  weight: 3,
  run({ client, random, workspaceId }) {
    const some = unreadActivity(client.view, { workspaceId }).filter(() => random.chance(0.7));
    return markActivityRead(
      client,
      workspaceId,
      some.map(({ id }) => id),
    );
  },
};

export const openActivity: Action = {
  weight: 2,
  run: ({ client, workspaceId }) =>
    void loadActivity(client, { workspaceId })
      .then(() => loadActivityTexts(client, activityEntries(client.view, { workspaceId })))
      .catch(() => {}),
};
