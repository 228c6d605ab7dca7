import { dismissOverwrite } from '@ttt/core/overwrites/mutations';
import { overwrites } from '@ttt/core/overwrites/tables';
import { change } from '@ttt/core/sync/client';
import { changeStatus } from '@ttt/core/threads/actions';
import { statuses } from '@ttt/core/threads/statuses';
import type { Action } from '../support/actions.ts';

/** As from a screen that has yet to show the thread's status. */
export const setStatusUnseen: Action = {
  weight: 2,
  run({ client, random, thread }) {
    if (!thread?.decided_at.status) return false;
    const [seen, chosen] = statuses.filter((status) => status !== thread.status);
    return random.chance(0.5)
      ? changeStatus(client, { ...thread, status: seen }, chosen)
      : changeStatus(client, { ...thread, status: chosen }, seen);
  },
};

export const dismiss: Action = {
  weight: 1,
  run({ client, workspaceId }) {
    const record = client.view.list(overwrites, workspaceId).find(({ dismissed }) => !dismissed);
    return record && client.mutate(workspaceId, change(dismissOverwrite, { id: record.id }));
  },
};
