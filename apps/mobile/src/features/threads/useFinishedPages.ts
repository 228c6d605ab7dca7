import { loadFinishedThreads } from '@ttt/core/archive/pages';
import type { PagePlace } from '@ttt/core/pages';
import { millis } from '@ttt/core/instants';
import { passes, type ThreadFilter } from '@ttt/core/threads/queries';
import { useEffect, useState } from 'react';
import { useClient } from '../sync/useClient';
import { useFetch } from './useFetch';

/** Finished threads come from the server a page at a time. For one filter, which must not change. */
export function useFinishedPages(filter: ThreadFilter) {
  const client = useClient();
  const wanted = passes('finished', filter.status);
  /** Undefined before the first page, and null after the last. */
  const [next, setNext] = useState<PagePlace | null>();
  const { state, run } = useFetch(async () => {
    if (next !== null) setNext(await loadFinishedThreads(client, filter, next));
  });
  useEffect(() => {
    if (wanted) run();
  }, [wanted, run]);

  const failed = state === 'failed';
  return {
    failed,
    loadMore: wanted && next !== null ? run : undefined,
    /** Older rows wait for their page, so that no page lands above what is on screen. */
    completeFrom: next && !failed ? millis(next.before_at) : 0,
  };
}
