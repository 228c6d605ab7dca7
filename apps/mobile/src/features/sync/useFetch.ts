import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useSyncStatus } from './useQuery';

export interface Fetch {
  state: 'idle' | 'running' | 'done' | 'failed';
  /** Does nothing while a run is under way. */
  run: () => void;
}

/** Runs a task that needs the server, and tries a failed one again when the connection returns. */
export function useFetch(task: () => Promise<unknown>): Fetch {
  const online = useSyncStatus().connection === 'online';
  const [state, setState] = useState<Fetch['state']>('idle');
  const latest = useRef({ task, state });
  useEffect(() => {
    latest.current.task = task;
  });

  const run = useCallback(() => {
    if (latest.current.state === 'running') return;
    const enter = (next: Fetch['state']) => {
      latest.current.state = next;
      // A screen that fetches as it opens is painted first.
      startTransition(() => setState(next));
    };
    enter('running');
    latest.current.task().then(
      () => enter('done'),
      () => enter('failed'),
    );
  }, []);

  useEffect(() => {
    if (online && latest.current.state === 'failed') run();
  }, [online, run]);

  return { state, run };
}
