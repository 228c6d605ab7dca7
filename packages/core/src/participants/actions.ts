import { change, type SyncClient } from '../sync/client.ts';
import type { Thread } from '../threads/tables.ts';
import { addParticipant, removeParticipant } from './mutations.ts';

export const additions = (thread_id: string, userIds: string[]) =>
  userIds.map((user_id) => change(addParticipant, { thread_id, user_id }));

export const addPeople = (client: SyncClient, thread: Thread, userIds: string[]) =>
  client.mutate(thread.workspace_id, ...additions(thread.id, userIds));

export const removePerson = (client: SyncClient, thread: Thread, user_id: string) =>
  client.mutate(thread.workspace_id, change(removeParticipant, { thread_id: thread.id, user_id }));
