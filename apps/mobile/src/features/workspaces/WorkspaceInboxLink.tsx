import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Loading } from '../../ui/Loading';
import { useOpenTabs } from './useOpenTabs';

/** A link to a whole workspace, as from a summary. It gives way at once to the Inbox under it. */
export function WorkspaceInboxLink({ route }: ScreenProps<'WorkspaceInbox'>) {
  const { workspaceId } = route.params;
  const openTabs = useEffectEvent(useOpenTabs());
  useEffect(() => openTabs(workspaceId), [workspaceId]);
  return <Loading />;
}
