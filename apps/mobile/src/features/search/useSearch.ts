import { currentHits } from '@ttt/core/search/queries';
import type { SearchRequest } from '@ttt/core/search/request';
import { Search } from '@ttt/core/search/search';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useClient } from '../sync/useClient';
import { useSyncStatus } from '../sync/useQuery';

/** Keeps to its first request: give the component a new `key` for another. */
export function useSearch(request: SearchRequest) {
  const client = useClient();
  const [search] = useState(() => new Search(client, request));
  const { hits, searching, deviceOnly } = useSyncExternalStore(search.subscribe, search.get);
  const { workspaceId } = request;
  const current = useMemo(
    () => client.query((view) => currentHits(view, workspaceId, hits)),
    [client, workspaceId, hits],
  );

  const { connection } = useSyncStatus();
  useEffect(() => {
    if (connection === 'online' && search.get().deviceOnly) void search.more();
  }, [connection, search]);

  return {
    hits: useSyncExternalStore(current.subscribe, current.get),
    searching,
    deviceOnly,
    loadMore: search.more,
  };
}
