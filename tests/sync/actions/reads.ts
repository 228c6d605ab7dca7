import { changeFollow, clearUnreadFlag, flagUnread, markThreadRead } from '@ttt/core/reads/actions';
import type { Action } from '../support/actions.ts';

export const markRead: Action = {
  weight: 5,
  run: ({ client, thread }) => thread && markThreadRead(client, thread.id),
};

export const markUnread: Action = {
  weight: 2,
  run: ({ client, random, thread }) =>
    thread &&
    (random.chance(0.5) ? flagUnread(client, thread) : clearUnreadFlag(client, thread.id)),
};

export const setFollow: Action = {
  weight: 2,
  run: ({ client, random, thread }) =>
    thread && changeFollow(client, thread, random.pick(['none', 'following', 'muted'])),
};
