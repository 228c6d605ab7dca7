import { participantsOnly } from '../access-world.ts';

const on = (thread, message) => (w) => ({
  thread_id: w[thread],
  id: w[message],
  emoji: '👍',
  chosen: true,
});

export const workspaceMutations = {
  set_reaction: [
    { args: on('thread', 'message'), ...participantsOnly, admin: null },
    { args: on('privateThread', 'privateMessage'), ...participantsOnly },
    {
      args: on('thread', 'privateMessage'),
      ...participantsOnly,
      member: 'no_such_message',
      admin: 'no_such_message',
    },
  ],
};
