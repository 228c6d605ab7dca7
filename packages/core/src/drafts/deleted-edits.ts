import { messages } from '../messages/tables.ts';
import type { SyncClient } from '../sync/client.ts';
import { editDraftKey, type Drafts } from './drafts.ts';

/** An unsaved edit holds its message's text, and so goes with it, whichever device deletes it. */
export const dropEditsOfDeleted = (client: SyncClient, drafts: Drafts) =>
  client.onNews((rows) => {
    for (const { table, row } of rows) {
      const message = table.name === messages.name && client.view.get(messages, table.key(row));
      if (message && message.deleted) drafts.set(editDraftKey(message.id), undefined);
    }
  });
