import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TimelineRow } from '@ttt/core/messages/timeline';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { size, space } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { TimelineItem } from './TimelineItem';

/** Within this share of a screen from its end, the list follows new messages. */
const NEAR_END = 0.15;
/** Leaves some of what came before in view above a linked message. */
const ABOVE_TARGET = { viewOffset: -120 };

const position = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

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
  onMenu: (messageId: string) => void;
  onRetry: (entryId: string) => void;
}

export function MessageList(props: MessageListProps) {
  const { ref, rows, targetId, header, onNearStart, onAtEndChange, onMenu, onRetry } = props;
  const today = useToday();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [targetIndex] = useState(() => rows.findIndex(({ id }) => id === targetId));

  useImperativeHandle(ref, () => ({
    showLatest: () => list.current?.scrollToEnd({ animated: false }),
  }));

  function reportPosition() {
    if (!list.current) return;
    const { height } = list.current.getWindowSize();
    const end =
      list.current.getFirstItemOffset() + list.current.getChildContainerDimensions().height;
    const below = end - height - list.current.getAbsoluteLastScrollOffset();
    onAtEndChange(below <= height * NEAR_END);
  }

  return (
    <FlashList
      ref={list}
      testID="messages"
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <TimelineItem
          row={item}
          highlighted={item.id === targetId}
          {...{ today, onMenu, onRetry }}
        />
      )}
      maintainVisibleContentPosition={position}
      {...(targetIndex >= 0 && {
        initialScrollIndex: targetIndex,
        initialScrollIndexParams: ABOVE_TARGET,
      })}
      onLoad={reportPosition}
      onScroll={reportPosition}
      onStartReached={onNearStart}
      onStartReachedThreshold={0.5}
      // Keeps its height when the last page has come, so that nothing moves.
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer} />}
      keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  footer: { height: space.md },
});
