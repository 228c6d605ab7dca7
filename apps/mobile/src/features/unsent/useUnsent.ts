import type { UnsentItem } from '@ttt/core/unsent/item';
import { useSyncExternalStore } from 'react';
import { useSync } from '../sync/useClient';

/** What the user did that has not taken effect. */
export function useUnsent(): UnsentItem[] {
  const { unsent } = useSync();
  return useSyncExternalStore(unsent.subscribe, unsent.get);
}

/** The item that an outbox entry belongs to. */
export const useUnsentEntry = (entryId = '') =>
  useUnsent().find(({ entryIds }) => entryIds.includes(entryId));
