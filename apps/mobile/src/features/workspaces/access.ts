import type { View } from '@ttt/core/sync/view';
import { workspaceIds } from '@ttt/core/workspaces/queries';
import { workspaces } from '@ttt/core/workspaces/tables';

/** The workspace, once its first load is on this device. */
export const openWorkspace = (view: View, id: string) =>
  view.isLoaded(id) ? view.get(workspaces, id) : undefined;

/** Before the server's first answer, the device may not know of a workspace joined elsewhere. */
export const isShutOut = (view: View, id: string) =>
  !workspaceIds(view, view.userId).includes(id) && view.status().connection !== 'connecting';

export function onlyWorkspaceId(view: View): string | undefined {
  const ids = workspaceIds(view, view.userId);
  return ids.length === 1 ? ids[0] : undefined;
}
