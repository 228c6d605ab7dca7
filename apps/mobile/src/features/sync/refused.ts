import { filesOf } from '@ttt/core/attachments/stored-file';
import { plainText } from '@ttt/core/mentions/body';
import { namesIn } from '@ttt/core/messages/names';
import { explainRefusal } from '@ttt/core/refusals';
import type { SyncClient } from '@ttt/core/sync/client';
import type { OutboxEntry } from '@ttt/core/sync/outbox';
import { SERVER_ERROR } from '@ttt/core/sync/protocol';
import type { View } from '@ttt/core/sync/view';
import { threads } from '@ttt/core/threads/tables';

export interface Refused {
  id: string;
  reason: string;
  /** Of the thread that it was meant for, if the user can still see it. */
  subject: string | undefined;
  /** What the user typed, if anything. */
  text: string | undefined;
  /** It waits in Unsent: for its text or files, or because a later try may succeed. */
  isKept: boolean;
}

export const refusedChanges = (view: View, client: SyncClient): Refused[] =>
  view
    .outbox()
    .filter((entry) => entry.state === 'failed')
    .map((entry) => {
      const text = withNames(view, entry, client.textOf(entry));
      return {
        id: entry.id,
        reason: explainRefusal(entry.refusal),
        subject: subjectOf(view, entry),
        text,
        isKept: Boolean(text) || entry.refusal === SERVER_ERROR || filesOf([entry]).length > 0,
      };
    });

function withNames(view: View, { stream, args }: OutboxEntry, body: string | undefined) {
  const { mentions } = args as { mentions?: string[] };
  return body && plainText({ body, mention_ids: mentions }, namesIn(view, stream).nameOf);
}

function subjectOf(view: View, { args }: OutboxEntry) {
  const { thread_id } = args as { thread_id?: string };
  return thread_id && view.get(threads, thread_id)?.subject;
}
