import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { attachments, shownFiles } from '../attachments/attachment.ts';
import { instant } from '../instants.ts';
import { resolveMentions, type Written } from '../mentions/predict.ts';
import { mentions, MOST_STORED_CHARACTERS, shortestText } from '../mentions/schema.ts';
import { follow } from '../reads/predict.ts';
import { defineMutation } from '../sync/mutation.ts';
import { id, multilineText } from '../text.ts';
import { inThread } from '../threads/mutations.ts';
import { threads } from '../threads/tables.ts';
import { MOST_BODY_CHARACTERS } from './limits.ts';
import { appendMessage, replaceMessage, sentMessage } from './predict.ts';
import { messages } from './tables.ts';

export const body = multilineText({
  min: 1,
  max: MOST_BODY_CHARACTERS,
  missing: 'Write a message.',
});
export const optionalBody = multilineText({ min: 0, max: MOST_BODY_CHARACTERS });

/** A body as it is stored, with tokens for its mentions. The limit is on what the user sees. */
export const storedBody = multilineText({ min: 0, max: MOST_STORED_CHARACTERS });
export const fits = z.refine<Written>(
  (written) => optionalBody.safeParse(shortestText(written)).success,
  'Use at most 5,000 characters.',
);
const saysSomething = z.refine<{ body: string; attachments?: unknown[] }>(
  (message) => message.body !== '' || message.attachments !== undefined,
  'Write a message.',
);

export const sendMessage = defineMutation({
  name: 'send_message',
  args: z
    .object({ id, thread_id: id, body: storedBody, mentions, attachments: attachments.optional() })
    .check(fits, saysSomething),
  ...inThread,
  text: (args) => args.body,
  predict(draft, args, context) {
    const thread = draft.get(threads, args.thread_id);
    if (!thread) return;
    follow(draft, thread, context.userId);
    if (draft.get(messages, args.id)) return;
    appendMessage(draft, thread, sentMessage(draft, thread, args, context));
  },
});

export const editMessage = defineMutation({
  name: 'edit_message',
  // Only a message with files may be left without text, which its row alone can tell.
  args: z.object({ id, thread_id: id, body: storedBody, mentions }).check(fits),
  ...inThread,
  text: (args) => args.body,
  predict(draft, args, { at }) {
    const message = draft.get(messages, args.id);
    const thread = draft.get(threads, args.thread_id);
    if (!thread || !message || message.deleted) return;
    if (!args.body && shownFiles(message.attachments).length === 0) return;
    const edited = { ...message, ...resolveMentions(draft, thread, args) };
    if (!dequal(edited, message)) replaceMessage(draft, { ...edited, edited_at: instant(at) });
  },
});

export const deleteMessage = defineMutation({
  name: 'delete_message',
  args: z.object({ id, thread_id: id }),
  ...inThread,
  predict(draft, args) {
    const message = draft.get(messages, args.id);
    if (message)
      replaceMessage(draft, {
        ...message,
        body: '',
        mention_ids: [],
        attachments: null,
        reactions: null,
        deleted: true,
        edited_at: null,
      });
  },
});
