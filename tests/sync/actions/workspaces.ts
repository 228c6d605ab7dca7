import { change } from '@ttt/core/sync/client';
import { renameWorkspace } from '@ttt/core/workspaces/mutations';
import type { Action } from '../support/actions.ts';

export const rename: Action = {
  weight: 1,
  run: ({ client, workspaceId, text }) =>
    client.mutate(workspaceId, change(renameWorkspace, { name: text })),
};
