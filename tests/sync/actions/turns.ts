import { threads } from '@ttt/core/threads/tables';
import { reportOpening, sendBack, sendNudge } from '@ttt/core/turns/actions';
import { offersNudge, unopenedAssignment } from '@ttt/core/turns/queries';
import type { Action } from '../support/actions.ts';

export const openAssignment: Action = {
  weight: 2,
  run({ client, workspaceId }) {
    const unopened = ({ id }) => unopenedAssignment(client.view, id);
    const thread = client.view.list(threads, workspaceId).find(unopened);
    return thread && reportOpening(client, thread, unopened(thread));
  },
};

export const nudge: Action = {
  weight: 2,
  run: ({ client, thread }) =>
    thread && offersNudge(client.view, thread) && sendNudge(client, thread.id),
};

export const sendThreadBack: Action = {
  weight: 1,
  run: ({ client, thread, text }) =>
    thread?.status === 'resolved' && sendBack(client, thread, text),
};
