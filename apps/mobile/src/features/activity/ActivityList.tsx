import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { markActivityRead } from '@ttt/core/activity/actions';
import type { ActivityFilter } from '@ttt/core/activity/queries';
import type { ActivitySummary } from '@ttt/core/activity/summaries';
import AtSign from 'lucide-react-native/icons/at-sign';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { useToday } from '../../ui/useToday';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useSyncStatus } from '../sync/useQuery';
import { FetchNotice } from '../threads/FetchNotice';
import { useRefresh } from '../threads/useRefresh';
import { ActivityRow } from './ActivityRow';
import { useActivity } from './useActivity';

/** Give it a new `key` for a new filter. */
export function ActivityList({ filter }: { filter: ActivityFilter }) {
  const client = useClient();
  const navigation = useNavigation();
  const today = useToday();
  const offline = useSyncStatus().connection === 'offline';
  const { refreshing, refresh } = useRefresh();
  const { summaries, failed, complete, loadMore } = useActivity(filter);

  const onOpen = useCallback(
    ({ entry, unread }: ActivitySummary) => {
      const { workspace_id: workspaceId, thread_id: threadId, message_id } = entry;
      if (unread) void attempt(markActivityRead(client, workspaceId, [entry.id]));
      navigation.navigate('Thread', {
        workspaceId,
        threadId,
        ...(message_id && { messageId: message_id }),
      });
    },
    [client, navigation],
  );

  function whenEmpty() {
    if (complete) {
      const message = filter.kind
        ? 'When someone types @ and your name, their message appears here.'
        : 'Mentions, threads assigned to you and status changes that you follow appear here.';
      return <EmptyState icon={AtSign} title="No mentions yet" message={message} />;
    }
    if (!failed) return <Loading label="Loading activity" />;
    return (
      <EmptyState
        icon={CloudOff}
        title="Nothing new"
        message="Earlier activity will appear when the server can be reached."
        action={{ label: 'Try again', onPress: loadMore }}
      />
    );
  }

  return (
    <FlashList
      testID="activity"
      data={summaries}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => <ActivityRow summary={item} {...{ today, offline, onOpen }} />}
      // Otherwise a new entry would land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        !complete && summaries.length > 0 ? (
          <FetchNotice what="earlier activity" failed={failed} onRetry={loadMore} />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
