import { z } from 'zod';
import { defineMutation } from '../sync/mutation.ts';
import type { View } from '../sync/view.ts';
import { workspaceIds } from '../workspaces/queries.ts';
import { membershipKey, memberships } from '../workspaces/tables.ts';
import { changeProfile } from './mutations.ts';
import { users } from './tables.ts';

/** On the long side. */
export const AVATAR_PIXELS = 384;

/** On the user's own stream. The path is `{user}/{uuid}`, or null for no photo. */
export const setAvatar = defineMutation({
  name: 'set_avatar',
  args: z.object({ path: z.string().nullable() }),
  lane: () => 'avatar',
  predict: (draft, { path }, { userId }) => changeProfile(draft, userId, { avatar_path: path }),
});

/** Null for someone with no photo, or with whom the user shares no workspace. */
export function avatarPath(view: View, personId: string): string | null {
  if (personId === view.userId) return view.get(users, personId)?.avatar_path ?? null;
  const member = workspaceIds(view, view.userId)
    .map((workspaceId) => view.get(memberships, membershipKey(workspaceId, personId)))
    .find((found) => found && !found.removed);
  return member?.avatar_path ?? null;
}
