import { useNavigation } from '@react-navigation/native';
import { inboxViews, type InboxView, statusFilters } from '@ttt/core/threads/queries';
import { useCallback } from 'react';
import { Platform, View } from 'react-native';
import { TabScreen } from '../../navigation/TabScreen';
import { Fab } from '../../ui/Fab';
import { TabRow } from '../../ui/TabRow';
import { createStyles, space } from '../../ui/theme';
import { ExportButton } from '../exports/ExportButton';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { SnoozedThreads } from '../snooze/SnoozedThreads';
import { useWorkspace } from '../workspaces/useWorkspace';
import { EmptyInbox } from './EmptyInbox';
import { RefreshButton } from './RefreshButton';
import { StatusChips } from './StatusChips';
import { ThreadList } from './ThreadList';
import { useChoiceParam } from '../../navigation/params';
import { usePane } from '../../ui/pane';

const viewLabel: Record<InboxView, string> = {
  mine: 'Mine',
  delegated: 'Delegated',
  following: 'Following',
  everyone: 'Everyone',
};
const viewOptions = inboxViews.map((value) => ({ value, label: viewLabel[value] }));

export function InboxScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const workspaceId = useWorkspace().id;
  const [view, setView] = useChoiceParam('view', inboxViews, 'mine');
  const [status, setStatus] = useChoiceParam('status', statusFilters, 'open');
  const [sort, setSort] = useChoiceParam('sort', ['activity', 'due'], 'activity');
  const open = useCallback(
    (threadId: string) => navigation.navigate('Thread', { workspaceId, threadId }),
    [navigation, workspaceId],
  );

  return (
    <TabScreen title="Inbox" action={<ExportButton filter={{ workspaceId, view, status, sort }} />}>
      <PermissionBanner />
      <View style={styles.views}>
        <View style={styles.tabs}>
          <TabRow label="View" options={viewOptions} value={view} onChange={setView} />
        </View>
        {Platform.OS === 'web' && (
          <View style={styles.refresh}>
            <RefreshButton />
          </View>
        )}
      </View>
      <StatusChips
        value={status}
        onChange={setStatus}
        sort={{ workspaceId, value: sort, onChange: setSort }}
      />
      <SnoozedThreads onOpen={open} />
      <ThreadList
        hideSnoozed={status !== 'all'}
        filter={{ workspaceId, view, status, sort }}
        empty={<EmptyInbox view={view} status={status} onShowAll={() => setStatus('all')} />}
        onOpen={open}
      />
      {!usePane().wide && (
        <Fab label="New thread" onPress={() => navigation.navigate('NewThread', { workspaceId })} />
      )}
    </TabScreen>
  );
}

const useStyles = createStyles((colors) => ({
  views: { flexDirection: 'row' },
  tabs: { flex: 1 },
  refresh: { paddingRight: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
}));
