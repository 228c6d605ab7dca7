import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { focusCurrentRow } from '../../platform/focus';
import { useCommand } from './commands';

/** Next and previous in a list. Gives the list's `ref`, and a `step` that gives what it opened. */
export function useListKeys<Item>(
  items: readonly Item[],
  isOpen: (item: Item) => boolean,
  open: (item: Item) => void,
) {
  const ref = useRef<FlashListRef<Item>>(null);
  const index = items.findIndex(isOpen);
  // When the open thread leaves the list, as a finished one does, Next opens what took its place.
  const vacated = useRef(0);
  useEffect(() => {
    if (index >= 0) vacated.current = index;
  }, [index]);

  function step(by: 1 | -1) {
    const from = index >= 0 ? index : vacated.current - Number(by > 0);
    const to = Math.max(0, Math.min(from + by, items.length - 1));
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
