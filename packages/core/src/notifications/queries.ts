import { unreadActivityCount } from '../activity/queries.ts';
import type { View } from '../sync/view.ts';
import { workspaceIds } from '../workspaces/queries.ts';

/** Unread Activity in all workspaces, which is also the number that each push carries. */
export const badgeCount = (view: View) =>
  workspaceIds(view, view.userId).reduce((sum, id) => sum + unreadActivityCount(view, id), 0);
