import type { View } from '../sync/view.ts';
import { assignees } from '../threads/assignees.ts';
import type { Thread } from '../threads/tables.ts';

/** Who can read a thread, also one that is still being written. */
export type Audience = Pick<Thread, 'workspace_id' | 'private' | 'participant_ids'>;

export const OPEN_TO_ALL = 'Everyone in this workspace can read this thread.';

/** The current members who cannot read the thread. */
export const outsiders = (view: View, audience: Audience) =>
  audience.private
    ? assignees(view, audience.workspace_id).filter(
        ({ id }) => !audience.participant_ids.includes(id),
      )
    : [];

/** The creator may remove anyone and anyone may leave, but not while the thread is theirs to do. */
export const mayRemove = (thread: Thread, me: string, personId: string) =>
  personId !== thread.assignee_id && (me === personId || me === thread.created_by);
