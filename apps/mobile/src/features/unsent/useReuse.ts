import { useNavigation } from '@react-navigation/native';
import { attachmentsOf, textsOf, type UnsentItem } from '@ttt/core/unsent/item';
import { hasBegunThread, moveToNewThread, moveToReply } from '@ttt/core/unsent/reuse';
import { myWorkspaces } from '@ttt/core/workspaces/queries';
import type { Action } from '../../ui/InlineAction';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useCurrentWorkspace } from '../workspaces/current-workspace';

/** The way to take an item's text and files into a field, where they can be changed and sent. */
export function useReuse(item: UnsentItem): Action | undefined {
  const client = useClient();
  const navigation = useNavigation();
  const { currentId } = useCurrentWorkspace();
  const mine = useQuery(myWorkspaces).map(({ id }) => id);
  const workspaceId = [item.workspaceId, currentId, ...mine].find((id) => id && mine.includes(id));
  const { threadId } = item;
  const hasContent = textsOf(item).length + attachmentsOf(item).length > 0;
  const isPersonal = item.workspaceId === client.userId;
  if (!workspaceId || !hasContent || isPersonal || item.remedy === 'choose-assignee')
    return undefined;

  if (threadId) {
    const home = { workspace_id: workspaceId, thread_id: threadId };
    return {
      label: 'Edit as reply',
      async onPress() {
        if (await attempt(moveToReply(client, item, home)))
          navigation.navigate('Thread', { workspaceId, threadId });
      },
    };
  }
  const openForm = () => navigation.navigate('NewThread', { workspaceId });
  return {
    label: 'Use in new thread',
    async onPress() {
      if (hasBegunThread(client, workspaceId)) {
        const action = { label: 'Open', onPress: openForm };
        showToast('Save or discard the new thread that you have begun first.', { action });
      } else if (await attempt(moveToNewThread(client, item, workspaceId))) openForm();
    },
  };
}
