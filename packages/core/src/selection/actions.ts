import { change, type SyncClient } from '../sync/client.ts';
import type { View } from '../sync/view.ts';
import { decisionOn } from '../threads/actions.ts';
import { assignees } from '../threads/assignees.ts';
import { assignThread, setStatus } from '../threads/mutations.ts';
import { threads, type Thread } from '../threads/tables.ts';

export const threadsById = (view: View, ids: string[]) =>
  ids.flatMap((id) => view.get(threads, id) ?? []);

/** Who can be given all of these threads: a private one stays with its participants. */
export function commonAssignees(view: View, workspaceId: string, ids: string[]) {
  const closed = threadsById(view, ids).filter((thread) => thread.private);
  return assignees(view, workspaceId).filter(({ id }) =>
    closed.every(({ participant_ids }) => participant_ids.includes(id)),
  );
}

type Field = 'status' | 'assignee_id';

/** Changes the threads of one workspace that differ. Gives how many did, and a way back. */
export async function changeThreads<Name extends Field>(
  client: SyncClient,
  ids: string[],
  field: Name,
  value: Thread[Name],
) {
  const before = threadsById(client.view, ids).filter((thread) => thread[field] !== value);
  await write(
    client,
    field,
    before.map((thread) => ({ ...thread, [field]: value })),
  );

  /** Leaves alone a thread that has been changed again since. */
  function undo() {
    const restored = before.flatMap((old) => {
      const now = client.view.get(threads, old.id);
      return now?.[field] === value ? { ...now, [field]: old[field] } : [];
    });
    return write(client, field, restored);
  }
  return { count: before.length, undo };
}

async function write(client: SyncClient, field: Field, wanted: Thread[]) {
  const changes = wanted.map((thread) => {
    const decision = decisionOn(client, thread, field);
    return field === 'status'
      ? change(setStatus, { ...decision, status: thread.status })
      : change(assignThread, { ...decision, assignee_id: thread.assignee_id });
  });
  if (wanted[0]) await client.mutate(wanted[0].workspace_id, ...changes);
}
