import type { Message } from '../messages/tables.ts';
import { change, type SyncClient } from '../sync/client.ts';
import type { Emoji } from './emoji.ts';
import { setReaction } from './mutations.ts';

export function toggleReaction(client: SyncClient, message: Message, emoji: Emoji) {
  const { id, thread_id, workspace_id, reactions } = message;
  const chosen = !reactions?.[emoji]?.includes(client.userId);
  return client.mutate(workspace_id, change(setReaction, { id, thread_id, emoji, chosen }));
}
