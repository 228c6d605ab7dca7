import { z } from 'zod';
import { instant } from '../instants.ts';
import { mentions } from '../mentions/schema.ts';
import { fits, sendMessage, storedBody } from '../messages/mutations.ts';
import { logEvent } from '../messages/predict.ts';
import { defineMutation } from '../sync/mutation.ts';
import { id } from '../text.ts';
import { decideStatus, decision, inThread, setStatus } from '../threads/mutations.ts';
import { threads } from '../threads/tables.ts';
import { recentNudges } from './queries.ts';

/** Nothing to predict: only the delegator sees its effect. */
export const markOpened = defineMutation({
  name: 'mark_opened',
  args: z.object({ thread_id: id, assigned_at: z.string(), at: z.int() }),
  lane: inThread.lane,
  quiet: true,
});

export const nudge = defineMutation({
  name: 'nudge',
  args: z.object({ thread_id: id, user_id: id }),
  ...inThread,
  predict(draft, { thread_id, user_id }, context) {
    const thread = draft.get(threads, thread_id);
    if (!thread) return;
    const others = recentNudges(thread, context.at).filter((one) => one.user_id !== user_id);
    const nudges = [...others, { user_id, nudged_at: instant(context.at) }];
    logEvent(draft, { ...thread, nudges }, { type: 'nudge', user_id }, context);
  },
});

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
