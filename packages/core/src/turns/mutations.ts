import { z } from 'zod';
import { instant } from '../instants.ts';
import { logEvent } from '../messages/predict.ts';
import { defineMutation } from '../sync/mutation.ts';
import { id } from '../text.ts';
import { inThread } from '../threads/mutations.ts';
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
