import type { View } from '../sync/view.ts';
import { distinctNames } from '../workspaces/namesakes.ts';
import { nameOf } from '../workspaces/queries.ts';
import { memberships } from '../workspaces/tables.ts';
import type { Names } from './wording.ts';

/** The names to show in a workspace. The first that is asked for reads all members, so reuse it. */
export function namesIn(view: View, workspaceId: string): Names {
  let names: Map<string, string> | undefined;
  return {
    me: view.userId,
    nameOf: (userId) =>
      (names ??= distinctNames(view.list(memberships, workspaceId))).get(userId) ??
      nameOf(undefined),
  };
}

export const shownName = (view: View, workspaceId: string, userId: string) =>
  namesIn(view, workspaceId).nameOf(userId);
