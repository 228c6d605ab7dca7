import { inAnyVisibleThread } from '../access-world.ts';

export const tables = {
  'public.thread_reads': [{ row: (w) => ({ user_id: w.member.id }), readers: ['member'] }],
};

export const workspaceMutations = {
  mark_read: inAnyVisibleThread(() => ({ seen: new Date().toISOString() })),
  mark_unread: inAnyVisibleThread(() => ({ from: new Date().toISOString() })),
  set_follow: inAnyVisibleThread(() => ({ follow: 'muted' })),
};
