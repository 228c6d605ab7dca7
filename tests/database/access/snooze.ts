import { inAnyVisibleThread } from '../access-world.ts';

export const workspaceMutations = {
  snooze_thread: inAnyVisibleThread(() => ({ until: '2090-01-01T09:00:00Z' })),
};
