import { change, type SyncClient } from '../sync/client.ts';
import type { Thread } from '../threads/tables.ts';
import { deleteMessage, editMessage, sendMessage } from './mutations.ts';
import type { Message } from './tables.ts';

export const reply = (client: SyncClient, thread: Thread, body: string) =>
  client.mutate(
    thread.workspace_id,
    change(sendMessage, { id: client.newId(), thread_id: thread.id, body }),
  );

export const rewrite = (
  client: SyncClient,
  { id, thread_id, workspace_id }: Message,
  body: string,
) => client.mutate(workspace_id, change(editMessage, { id, thread_id, body }));

export const erase = (client: SyncClient, { id, thread_id, workspace_id }: Message) =>
  client.mutate(workspace_id, change(deleteMessage, { id, thread_id }));
