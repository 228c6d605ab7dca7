import { inAnyVisibleThread } from '../access-world.ts';

export const workspaceMutations = {
  set_due: inAnyVisibleThread(() => ({ due_on: '2027-02-03' })),
  set_repeat: inAnyVisibleThread(() => ({ repeat: 'weekly' })),
};
