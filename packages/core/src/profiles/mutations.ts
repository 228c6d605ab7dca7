import { z } from 'zod';
import { displayName } from '../accounts/schemas.ts';
import { defineMutation } from '../sync/mutation.ts';
import { workspaceIds } from '../workspaces/queries.ts';
import { membershipKey, memberships } from '../workspaces/tables.ts';
import { users } from './tables.ts';

/** On the user's own stream. */
export const updateProfile = defineMutation({
  name: 'update_profile',
  args: z.object({ display_name: displayName }),
  predict(draft, { display_name }, { userId }) {
    const user = draft.get(users, userId);
    if (user) draft.put(users, { ...user, display_name });
    for (const workspaceId of workspaceIds(draft, userId)) {
      const member = draft.get(memberships, membershipKey(workspaceId, userId));
      if (member) draft.put(memberships, { ...member, display_name });
    }
  },
});
