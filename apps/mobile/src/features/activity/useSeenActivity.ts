import { markActivityRead } from '@ttt/core/activity/actions';
import { seenActivityIds } from '@ttt/core/activity/queries';
import type { Thread } from '@ttt/core/threads/tables';
import { useEffect, useRef, useState } from 'react';
import { useWatched } from '../messages/useReading';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

/** Marks a thread's entries read as the user sees them. Gives where to report the rows in sight. */
export function useSeenActivity({ id, workspace_id }: Thread) {
  const client = useClient();
  const watched = useWatched();
  const [inSight, setInSight] = useState<string[]>([]);
  const seen = useQuery(seenActivityIds, workspace_id, id, inSight);
  // A failing store takes the marks back, and trying again at once would never end.
  const unsaved = useRef(false);
  useEffect(() => {
    if (!watched || unsaved.current) return;
    markActivityRead(client, workspace_id, seen).catch(() => (unsaved.current = true));
  }, [client, workspace_id, watched, seen]);
  return setInSight;
}
