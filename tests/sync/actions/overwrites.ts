import { dismissOverwrite } from '@ttt/core/overwrites/mutations';
import { overwrites } from '@ttt/core/overwrites/tables';
import { change } from '@ttt/core/sync/client';
import { decisionOn } from '@ttt/core/threads/actions';
import { setStatus } from '@ttt/core/threads/mutations';
import { statuses } from '@ttt/core/threads/statuses';
import type { Action } from '../support/actions.ts';

/** As from a screen that has yet to show the thread's status. */
export const setStatusUnseen: Action = {
  weight: 2,
  run({ client, random, thread }) {
    if (!thread?.decided_at.status) return false;
    const status = random.pick(statuses.filter((other) => other !== thread.status));
    const decision = { ...decisionOn(client, thread, 'status'), seen: 0 };
    return client.mutate(thread.workspace_id, change(setStatus, { ...decision, status }));
  },
};

export const dismiss: Action = {
  weight: 1,
  run({ client, workspaceId }) {
    const record = client.view.list(overwrites, workspaceId).find(({ dismissed }) => !dismissed);
    return record && client.mutate(workspaceId, change(dismissOverwrite, { id: record.id }));
  },
};
