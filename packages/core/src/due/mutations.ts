import { defineMutation } from '../sync/mutation.ts';
import { decide, decision, dueOn, inThread, repeat } from '../threads/mutations.ts';
import { threads } from '../threads/tables.ts';

export const setDue = defineMutation({
  name: 'set_due',
  args: decision.extend({ due_on: dueOn }),
  ...inThread,
  predict(draft, { due_on, ...args }, context) {
    decide(draft, args, 'due_on', due_on, { type: 'due', due_on }, context);
  },
});

/** The rule is the whole series', whichever of its threads it is set in. */
export const setRepeat = defineMutation({
  name: 'set_repeat',
  args: decision.extend({ repeat }),
  ...inThread,
  predict(draft, { repeat: rule, ...args }, context) {
    decide(draft, args, 'repeat', rule, { type: 'repeat', repeat: rule }, context);
    const thread = draft.get(threads, args.thread_id);
    if (!thread?.series_id || thread.decided_at.repeat !== args.at) return;
    for (const other of draft.list(threads, thread.workspace_id)) {
      if (other.series_id !== thread.series_id) continue;
      const decided_at = { ...other.decided_at, repeat: args.at };
      draft.put(threads, { ...other, repeat: rule, decided_at });
    }
  },
});
