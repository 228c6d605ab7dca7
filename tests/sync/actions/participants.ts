import { addParticipant, removeParticipant } from '@ttt/core/participants/mutations';
import { change } from '@ttt/core/sync/client';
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
