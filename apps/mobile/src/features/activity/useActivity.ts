import { loadActivity, loadActivityTexts, PAGE_SIZE } from '@ttt/core/activity/pages';
import type { ActivityFilter } from '@ttt/core/activity/queries';
import { activitySummaries } from '@ttt/core/activity/summaries';
import type { PagePlace } from '@ttt/core/pages';
import { millis } from '@ttt/core/instants';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from '../sync/useClient';
import { useQuery, useSyncStatus } from '../sync/useQuery';
import { useFetch } from '../threads/useFetch';

/** Entries and their texts, a page at a time. For one filter, which must not change. */
export function useActivity(filter: ActivityFilter) {
  const client = useClient();
  const [most, setMost] = useState(PAGE_SIZE);
  /** Undefined before the first page, and null after the last. */
  const [next, setNext] = useState<PagePlace | null>();
  const { state, run } = useFetch(async () => {
    if (next !== null) setNext(await loadActivity(client, filter, next));
  });
  useEffect(run, [run]);

  const failed = state === 'failed';
  const held = useQuery(activitySummaries, filter, most);
  // Older rows wait for their page, so that no page lands above what is on screen.
  const summaries = next && !failed ? held.filter(({ at }) => at >= millis(next.before_at)) : held;

  const lacking = summaries.filter(({ lacksText }) => lacksText).map(({ entry }) => entry);
  const wanted = [useSyncStatus().connection, ...lacking.map(({ id }) => id)].join();
  // A row without its text says so, and the connection's return brings another try.
  const loadTexts = useEffectEvent(() => loadActivityTexts(client, lacking).catch(() => {}));
  useEffect(() => void (wanted && loadTexts()), [wanted]);

  return {
    summaries,
    failed,
    complete: next === null,
    loadMore: () => {
      if (held.length === most) setMost(most + PAGE_SIZE);
      if (next !== null) run();
    },
  };
}
