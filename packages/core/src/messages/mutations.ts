import { z } from 'zod';
import { instant } from '../instants.ts';
import { follow } from '../reads/predict.ts';
import { defineMutation } from '../sync/mutation.ts';
import { id, multilineText } from '../text.ts';
import { inThread } from '../threads/mutations.ts';
import { threads } from '../threads/tables.ts';
import { appendMessage, newMessage, replaceMessage } from './predict.ts';
import { messages } from './tables.ts';

export const MOST_BODY_CHARACTERS = 5000;

export const body = multilineText({
  min: 1,
  max: MOST_BODY_CHARACTERS,
  missing: 'Write a message.',
});
export const optionalBody = multilineText({ min: 0, max: MOST_BODY_CHARACTERS });

export const sendMessage = defineMutation({
  name: 'send_message',
  args: z.object({ id, thread_id: id, body }),
  ...inThread,
  text: (args) => args.body,
  predict(draft, args, context) {
    const thread = draft.get(threads, args.thread_id);
    if (!thread) return;
    follow(draft, thread, context.userId);
    if (draft.get(messages, args.id)) return;
    appendMessage(draft, thread, newMessage(thread, { ...args, event: null }, context));
  },
});

export const editMessage = defineMutation({
  name: 'edit_message',
  args: z.object({ id, thread_id: id, body }),
  ...inThread,
  text: (args) => args.body,
  predict(draft, args, { at }) {
    const message = draft.get(messages, args.id);
    if (!message || message.deleted || message.body === args.body) return;
    replaceMessage(draft, { ...message, body: args.body, edited_at: instant(at) });
  },
});

export const deleteMessage = defineMutation({
  name: 'delete_message',
  args: z.object({ id, thread_id: id }),
  ...inThread,
  predict(draft, args) {
    const message = draft.get(messages, args.id);
    if (message) replaceMessage(draft, { ...message, body: '', deleted: true, edited_at: null });
  },
});
