import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useThreadBeside } from '../../navigation/open-thread';
import { focusCurrentRow } from '../../platform/focus';
import { usePane, useShown } from '../../ui/pane';
import { useCommand } from './commands';
import { ListWalk } from './list-walk';

/** Next and previous in a list. Gives the list's `ref`, and a `step` that gives what it opened. */
export function useListKeys<Item>(
  items: readonly Item[],
  idOf: (item: Item) => string,
  isOpen: (item: Item) => boolean,
  open: (item: Item) => void,
) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [walk] = useState(() => new ListWalk(idOf));
  const shown = useShown();
  const index = shown ? items.findIndex(isOpen) : -1;
  useLayoutEffect(() => walk.see(items, index));

  // In a narrow window the list also comes back after each thread, and the walk goes on.
  const { wide } = usePane();
  const beside = useThreadBeside();
  const comeBack = useEffectEvent(() => wide && !beside && walk.restart());
  useLayoutEffect(() => {
    if (shown) comeBack();
  }, [shown]);

  function step(by: 1 | -1) {
    const to = by > 0 ? walk.next(items, index) : walk.previous(items, index);
    const item = items[to];
    if (item === undefined) return undefined;
    open(item);
    const inSight = ref.current?.computeVisibleIndices();
    const far = inSight && (to < inSight.startIndex - 1 || to > inSight.endIndex + 1);
    const scrolled = far ? ref.current?.scrollToIndex({ index: to, viewPosition: 0.5 }) : undefined;
    void Promise.resolve(scrolled).then(focusCurrentRow);
    return item;
  }

  useCommand('next', items.length > 0 && (() => step(1)));
  useCommand('previous', items.length > 0 && (() => step(-1)));
  return { ref, step };
}
