import { fetchSentInvites, type SentInvite } from '@ttt/core/invites/queries';
import { useEffect, useReducer, useState } from 'react';
import { useClient } from '../sync/useClient';
import { useSyncStatus } from '../sync/useQuery';

/** These are not synced, so they are asked for again on reconnect and whenever `members` changes. */
export function useSentInvites(workspaceId: string, members: unknown) {
  const client = useClient();
  const { connection } = useSyncStatus();
  const [state, setState] = useState({ invites: [] as SentInvite[], failed: false });
  const [reloads, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let wanted = true;
    fetchSentInvites(client, workspaceId).then(
      (invites) => wanted && setState({ invites, failed: false }),
      () => wanted && setState(({ invites }) => ({ invites, failed: true })),
    );
    return () => {
      wanted = false;
    };
    // oxlint-disable-next-line react/exhaustive-effect-dependencies -- The last three are the cues.
  }, [client, workspaceId, connection, members, reloads]);

  return { ...state, reload };
}
