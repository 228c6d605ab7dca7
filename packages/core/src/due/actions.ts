import { change, type SyncClient } from '../sync/client.ts';
import { decisionOn } from '../threads/actions.ts';
import type { Thread } from '../threads/tables.ts';
import { setDue, setRepeat } from './mutations.ts';

export type Due = Pick<Thread, 'due_on' | 'repeat'>;

/** Sends only what differs, so that it cannot undo a colleague's change to the other field. */
export async function changeDue(client: SyncClient, thread: Thread, { due_on, repeat }: Due) {
  const rule = due_on ? repeat : null;
  const changes = [
    ...(due_on === thread.due_on
      ? []
      : [change(setDue, { ...decisionOn(client, thread, 'due_on'), due_on })]),
    ...(rule === thread.repeat
      ? []
      : [change(setRepeat, { ...decisionOn(client, thread, 'repeat'), repeat: rule })]),
  ];
  if (changes.length > 0) await client.mutate(thread.workspace_id, ...changes);
}
