import type { View } from '@ttt/core/sync/view';
import { useCallback } from 'react';
import { refusedChanges, type Refused } from './refused';
import { useClient } from './useClient';
import { useQuery } from './useQuery';

/** The refused changes that the user may want to copy or try again. */
export function useUnsent(): Refused[] {
  const client = useClient();
  return useQuery(
    useCallback(
      (view: View) => refusedChanges(view, client).filter(({ isKept }) => isKept),
      [client],
    ),
  );
}
