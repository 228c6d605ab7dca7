import { finishedCountKey, finishedCounts } from '../archive/tables.ts';
import type { View } from '../sync/view.ts';
import { isInView } from '../threads/queries.ts';
import { threads, type Thread } from '../threads/tables.ts';
import { currentMembers } from '../workspaces/queries.ts';
import type { Member } from '../workspaces/tables.ts';

export interface Teammate {
  id: string;
  member: Member;
  /** The threads that I started and they are assigned, of all three statuses. */
  total: number;
  inProgress: number;
}

/** Every other member, by name, with what I have delegated to them. */
export function teammates(view: View, workspaceId: string): Teammate[] {
  const open = openByAssignee(view, workspaceId);
  return currentMembers(view, workspaceId)
    .filter((member) => member.user_id !== view.userId)
    .map((member) => {
      const id = member.user_id;
      const theirs = open.get(id) ?? [];
      // The device holds only some finished threads, so those come as a count.
      const finished = view.get(finishedCounts, finishedCountKey(workspaceId, id))?.count ?? 0;
      const inProgress = theirs.filter(({ status }) => status === 'in_progress').length;
      return { id, member, total: theirs.length + finished, inProgress };
    });
}

function openByAssignee(view: View, workspaceId: string) {
  const groups = new Map<string, Thread[]>();
  for (const thread of view.list(threads, workspaceId)) {
    if (thread.status === 'finished' || !isInView(view, thread, 'delegated')) continue;
    const group = groups.get(thread.assignee_id) ?? [];
    group.push(thread);
    groups.set(thread.assignee_id, group);
  }
  return groups;
}
