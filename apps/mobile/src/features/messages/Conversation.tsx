import { loadEarlier } from '@ttt/core/messages/history';
import { timeline } from '@ttt/core/messages/timeline';
import type { Thread } from '@ttt/core/threads/tables';
import { useCallback, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeenActivity } from '../activity/useSeenActivity';
import { AudienceNote } from '../participants/AudienceNote';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { FetchNotice } from '../threads/FetchNotice';
import { useFetch, type Fetch } from '../threads/useFetch';
import { JumpToLatest } from './JumpToLatest';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageMenu, type MenuStep } from './MessageMenu';
import { NoMessages } from './NoMessages';
import { useAnnounceNews } from './useAnnounceNews';
import { useReading } from './useReading';

interface ConversationProps {
  thread: Thread;
  targetId: string | undefined;
  /** The fetch of the thread's latest messages. */
  opening: Fetch;
  list: RefObject<MessageListHandle | null>;
}

export function Conversation({ thread, targetId, opening, list }: ConversationProps) {
  const client = useClient();
  const [atEnd, setAtEnd] = useState<boolean>();
  const { newAfter, unread } = useReading(thread, atEnd ?? thread.message_count === 0);
  const onInSight = useSeenActivity(thread);
  useAnnounceNews(thread);
  const [seamId, setSeamId] = useState<string>();
  const { rows, hasEarlier, hasLatest } = useQuery(timeline, thread.id, { newAfter, seamId });
  const earlier = useFetch(() => {
    setSeamId(rows[0]?.id);
    return loadEarlier(client, thread.id);
  });

  const [menu, setMenu] = useState<{ id: string; step: MenuStep }>();
  const menuRow = menu && rows.find(({ id }) => id === menu.id);
  const openMenu = useCallback((id: string) => setMenu({ id, step: 'menu' }), []);
  const retry = useCallback((entryId: string) => attempt(client.retry(entryId)), [client]);

  if (rows.length === 0)
    return (
      <>
        <AudienceNote thread={thread} centered />
        <NoMessages complete={hasLatest} opening={opening} />
      </>
    );
  const earlierFailed = earlier.state === 'failed';
  return (
    <View style={styles.fill}>
      <MessageList
        ref={list}
        rows={rows}
        targetId={targetId}
        header={
          hasEarlier ? (
            <FetchNotice what="earlier messages" failed={earlierFailed} onRetry={earlier.run} />
          ) : (
            <AudienceNote thread={thread} centered />
          )
        }
        onNearStart={hasEarlier ? earlier.run : undefined}
        onAtEndChange={setAtEnd}
        onInSight={onInSight}
        onMenu={openMenu}
        onRetry={retry}
      />
      {!hasLatest && opening.state === 'failed' && (
        <FetchNotice what="the latest messages" failed onRetry={opening.run} />
      )}
      {atEnd === false && (
        <JumpToLatest hasNew={unread} onPress={() => list.current?.showLatest()} />
      )}
      {menu && menuRow?.kind === 'message' && (
        <MessageMenu
          thread={thread}
          row={menuRow}
          step={menu.step}
          onStep={(step) => setMenu({ id: menu.id, step })}
          onClose={() => setMenu(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
