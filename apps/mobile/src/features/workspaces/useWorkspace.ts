import type { Workspace } from '@ttt/core/workspaces/tables';
import { createContext, use } from 'react';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** This screen's workspace. It is loaded, and the user is a member. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a workspace gate above it.');
  return workspace;
}
