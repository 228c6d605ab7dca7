import { defineMutation } from '../sync/mutation.ts';
import { decide, decision, dueOn, inThread, repeat } from '../threads/mutations.ts';

export const setDue = defineMutation({
  name: 'set_due',
  args: decision.extend({ due_on: dueOn }),
  ...inThread,
  predict(draft, { due_on, ...args }, context) {
    decide(draft, args, 'due_on', due_on, { type: 'due', due_on }, context);
  },
});

export const setRepeat = defineMutation({
  name: 'set_repeat',
  args: decision.extend({ repeat }),
  ...inThread,
  predict(draft, { repeat: rule, ...args }, context) {
    decide(draft, args, 'repeat', rule, { type: 'repeat', repeat: rule }, context);
  },
});
