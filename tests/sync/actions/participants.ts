import { addParticipant, removeParticipant } from '@ttt/core/participants/mutations';
import { change } from '@ttt/core/sync/client';
import { threads } from '@ttt/core/threads/tables';
import type { Action } from '../support/actions.ts';

export const toggleParticipant: Action = {
  weight: 12,
  run({ client, thread, personId }) {
    if (!thread?.private) return;
    const mutation = thread.participant_ids.includes(personId) ? removeParticipant : addParticipant;
    const args = { thread_id: thread.id, user_id: personId };
    return client.mutate(thread.workspace_id, change(mutation, args));
  },
};

export const leave: Action = {
  weight: 1,
  run({ client, random, workspaceId }) {
    const thread = random.pick(
      client.view
        .list(threads, workspaceId)
        .filter((each) => each.private && each.assignee_id !== client.userId),
    );
    if (!thread) return;
    const args = { thread_id: thread.id, user_id: client.userId };
    return client.mutate(workspaceId, change(removeParticipant, args));
  },
};
