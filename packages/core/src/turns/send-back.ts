import { z } from 'zod';
import { mentions } from '../mentions/schema.ts';
import { fits, sendMessage, storedBody } from '../messages/mutations.ts';
import { defineMutation } from '../sync/mutation.ts';
import type { View } from '../sync/view.ts';
import { id } from '../text.ts';
import { decideStatus, decision, inThread, setStatus } from '../threads/mutations.ts';
import { threads, type Thread } from '../threads/tables.ts';
import { isDelegatedBy } from './queries.ts';

export const MISSING_REASON = 'Say what is still to do.';

/** `id` is that of the message with the reason. */
export const sendBackThread = defineMutation({
  name: 'send_back',
  args: decision.extend({ id, body: storedBody, mentions }).check(
    fits,
    z.refine<{ body: string }>(({ body }) => body !== '', MISSING_REASON),
  ),
  ...inThread,
  shelf: (args) => setStatus.shelf?.({ ...args, status: 'in_progress' }) ?? [],
  text: (args) => args.body,
  predict(draft, args, context) {
    const event = { type: 'status', status: 'in_progress', reason_id: args.id } as const;
    decideStatus(draft, args, event, context);
    if (draft.get(threads, args.thread_id)?.status === 'in_progress')
      sendMessage.predict?.(draft, args, context);
  },
});

/** Whoever signs a thread off can send it back, unless that would be to themselves. */
export const offersSendBack = (view: View, thread: Thread) =>
  thread.status === 'resolved' && isDelegatedBy(thread, view.userId);
