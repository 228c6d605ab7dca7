import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TimelineRow } from '@ttt/core/messages/timeline';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PausedWhileCovered } from '../../ui/PausedWhileCovered';
import { quickList } from '../../ui/quick-list';
import { size, space } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { typeOf } from './row-sizes';
import { TimelineItem } from './TimelineItem';
import { useOpenAtEnd } from './useOpenAtEnd';
import { useScrollPlace } from './useScrollPlace';

/** Leaves some of what came before in view above a linked message. */
const ABOVE_TARGET = { viewOffset: -120 };

const FROM_BOTTOM = { startRenderingFromBottom: true };

export interface MessageListHandle {
  showLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  rows: TimelineRow[];
  /** The list opens here, instead of at its end. */
  targetId: string | undefined;
  /** Stands in for earlier messages. */
  header: ReactElement | null;
  onNearStart: (() => void) | undefined;
  onAtEndChange: (atEnd: boolean) => void;
  onInSight: (rowIds: string[]) => void;
  onMenu: (messageId: string) => void;
  onRetry: (entryId: string) => void;
}

export function MessageList(props: MessageListProps) {
  const { ref, rows, targetId, header, onNearStart, onAtEndChange, onMenu, onRetry } = props;
  const today = useToday();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [targetIndex] = useState(() => rows.findIndex(({ id }) => id === targetId));
  const atEnd = useOpenAtEnd(rows);

  const { handlers, showLatest } = useScrollPlace(list, targetIndex < 0, onAtEndChange);
  useImperativeHandle(ref, () => ({ showLatest }));

  // Given a new function, FlashList renders the frame of every row again.
  const renderItem = useCallback(
    ({ item }: { item: TimelineRow }) => (
      <TimelineItem row={item} highlighted={item.id === targetId} {...{ today, onMenu, onRetry }} />
    ),
    [targetId, today, onMenu, onRetry],
  );

  return (
    <PausedWhileCovered>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={FROM_BOTTOM}
        {...(targetIndex < 0
          ? atEnd
          : { initialScrollIndex: targetIndex, initialScrollIndexParams: ABOVE_TARGET })}
        {...quickList}
        {...handlers}
        drawDistance={1000}
        onViewableItemsChanged={({ viewableItems }) =>
          props.onInSight(viewableItems.map(({ item }) => item.id))
        }
        onStartReached={onNearStart}
        onStartReachedThreshold={0.5}
        // Keeps its height when the last page has come, so that nothing moves.
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.footer} />}
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
      />
    </PausedWhileCovered>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  footer: { height: space.md },
});
