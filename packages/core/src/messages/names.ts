import type { View } from '../sync/view.ts';
import { memberOf, nameOf } from '../workspaces/queries.ts';
import type { Names } from './wording.ts';

export const namesIn = (view: View, workspaceId: string): Names => ({
  me: view.userId,
  nameOf: (userId) => nameOf(memberOf(view, workspaceId, userId)),
});
