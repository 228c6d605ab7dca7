import { messages } from '@ttt/core/messages/tables';
import { toggleReaction } from '@ttt/core/reactions/actions';
import type { Action } from '../support/actions.ts';

export const react: Action = {
  weight: 4,
  run({ client, random, thread }) {
    const message = random.pick(
      client.view
        .list(messages, thread?.id ?? '')
        .filter(({ event, deleted }) => !event && !deleted),
    );
    return message && toggleReaction(client, message, random.pick(['👍', '❤️']));
  },
};
