import type { Rows } from '../sync/row-index.ts';
import type { View } from '../sync/view.ts';
import {
  membershipKey,
  memberships,
  userWorkspaces,
  workspaces,
  type Member,
  type Workspace,
} from './tables.ts';

export const workspaceIds = (rows: Rows, userId: string) =>
  rows.list(userWorkspaces, userId).flatMap((link) => (link.removed ? [] : link.workspace_id));

/** By name. One that was just joined is missing until its first rows arrive. */
export const myWorkspaces = (view: View): Workspace[] =>
  workspaceIds(view, view.userId)
    .flatMap((id) => view.get(workspaces, id) ?? [])
    .sort((a, b) => a.name.localeCompare(b.name));

/** Also finds former members. */
export const memberOf = (rows: Rows, workspaceId: string, userId: string) =>
  rows.get(memberships, membershipKey(workspaceId, userId));

/** By name. */
export const currentMembers = (rows: Rows, workspaceId: string): Member[] =>
  rows
    .list(memberships, workspaceId)
    .filter((member) => !member.removed)
    .sort((a, b) => nameOf(a).localeCompare(nameOf(b)) || a.email.localeCompare(b.email));

export const nameOf = (member: Pick<Member, 'display_name' | 'email'> | undefined) =>
  member?.display_name || member?.email || 'Former member';

export const isAdmin = (view: View, workspaceId: string) =>
  memberOf(view, workspaceId, view.userId)?.role === 'admin';
