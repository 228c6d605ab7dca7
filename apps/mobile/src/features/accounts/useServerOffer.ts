import type { Session } from '@ttt/core/accounts/session';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { fixedServerUrl } from '../../platform/server-address';
import { onServerLink } from '../../platform/server-link';
import { showToast } from '../../ui/toast';

const noSubscription = () => () => {};

/**
 * The other server that a link has offered, to be put to the user. Someone who is signed in is
 * only told of it: they must sign out first, which warns of unsent work.
 */
export function useServerOffer(session: Session | undefined) {
  const [link, setLink] = useState<{ serverUrl: string }>();
  useEffect(() => onServerLink((serverUrl) => setLink({ serverUrl })), []);
  const status = useSyncExternalStore(
    session?.subscribe ?? noSubscription,
    () => session?.getState().status,
  );
  const other = link?.serverUrl === session?.serverUrl ? undefined : link;

  useEffect(() => {
    if (!other || !status) return;
    if (fixedServerUrl) showToast(`This app only works with ${fixedServerUrl}.`);
    else if (status === 'signed-in') showToast(`To connect to ${other.serverUrl}, sign out first.`);
  }, [other, status]);

  const mayAsk = !fixedServerUrl && (!session || status === 'signed-out');
  return { offered: mayAsk ? other?.serverUrl : undefined, dismiss: () => setLink(undefined) };
}
