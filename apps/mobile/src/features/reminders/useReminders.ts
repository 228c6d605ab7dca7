import { loadThreads } from '@ttt/core/archive/pages';
import type { PagePlace } from '@ttt/core/pages';
import { millis } from '@ttt/core/instants';
import { loadDoneReminders } from '@ttt/core/reminders/actions';
import { reminderSections } from '@ttt/core/reminders/queries';
import { useEffect, useState } from 'react';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useFetch } from '../threads/useFetch';

/** The four sections. Done ones come from the server a page at a time. */
export function useReminders(now: number) {
  const client = useClient();
  const sections = useQuery(reminderSections, now);
  /** Undefined before the first page, and null after the last. */
  const [next, setNext] = useState<PagePlace | null>();
  const { state, run } = useFetch(async () => {
    if (next !== null) setNext(await loadDoneReminders(client, next));
  });
  useEffect(run, [run]);

  const failed = state === 'failed';
  const completeFrom = next && !failed ? millis(next.before_at) : 0;
  const done = sections.done.filter(({ done_at }) => millis(done_at) >= completeFrom);
  const shown = { ...sections, done };

  // A linked thread may be a finished one. Offline, its reminder shows without it.
  const linked = Object.values(shown)
    .flat()
    .flatMap(({ thread_id }) => thread_id ?? [])
    .join();
  useEffect(() => {
    if (linked) loadThreads(client, linked.split(',')).catch(() => {});
  }, [client, linked]);

  return {
    sections: shown,
    failed,
    loadMore: next === null ? undefined : run,
    hasMore: Boolean(next),
  };
}
