import type { StatusFilter } from '@ttt/core/threads/queries';
import { memberOf, nameOf } from '@ttt/core/workspaces/queries';
import Forward from 'lucide-react-native/icons/forward';
import { useCallback, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Fab } from '../../ui/Fab';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SyncBanner } from '../sync/SyncBanner';
import { useQuery } from '../sync/useQuery';
import { EmptyInbox } from '../threads/EmptyInbox';
import { StatusChips } from '../threads/StatusChips';
import { ThreadList } from '../threads/ThreadList';

export function MemberThreadsScreen({ navigation, route }: ScreenProps<'MemberThreads'>) {
  const { workspaceId, memberId: assigneeId } = route.params;
  const member = useQuery(memberOf, workspaceId, assigneeId);
  const name = nameOf(member);
  const present = member !== undefined && !member.removed;
  const [status, setStatus] = useState<StatusFilter>('open');
  const open = useCallback(
    (threadId: string) => navigation.navigate('Thread', { workspaceId, threadId }),
    [navigation, workspaceId],
  );

  const empty =
    status === 'open' || status === 'all' ? (
      <EmptyState
        icon={Forward}
        title={`Nothing ${status === 'open' ? 'open with' : 'delegated to'} ${name}`}
        message={present ? 'Hand over some work with +.' : 'They are no longer in this workspace.'}
      />
    ) : (
      <EmptyInbox view="delegated" status={status} onShowAll={() => setStatus('all')} />
    );

  return (
    <Screen>
      <Header title={`Delegated to ${name}`} onBack={() => navigation.goBack()} />
      <SyncBanner />
      <StatusChips value={status} onChange={setStatus} />
      <ThreadList
        filter={{ workspaceId, view: 'delegated', status, assigneeId }}
        empty={empty}
        onOpen={open}
      />
      {present && (
        <Fab
          label={`New thread for ${name}`}
          onPress={() => navigation.navigate('NewThread', { workspaceId, assigneeId })}
        />
      )}
    </Screen>
  );
}
