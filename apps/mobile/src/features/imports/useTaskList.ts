import { readTaskList } from '@ttt/core/imports/actions';
import type { Column } from '@ttt/core/imports/columns';
import type { TaskList } from '@ttt/core/imports/plan';
import type { Table } from '@ttt/core/imports/table';
import { explainError } from '@ttt/core/refusals';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from '../sync/useClient';

/** The rows under these meanings. After a change the last list stays until the next has come. */
export function useTaskList(workspaceId: string, table: Table, columns: Column[]) {
  const client = useClient();
  const [tries, setTries] = useState(0);
  const attempt = useMemo(() => ({ columns, tries }), [columns, tries]);
  const [last, setLast] = useState<{ attempt?: object; list?: TaskList; failure?: string }>({});

  useEffect(() => {
    let wanted = true;
    readTaskList(client, workspaceId, table, attempt.columns).then(
      (list) => wanted && setLast({ attempt, list }),
      (error: unknown) =>
        wanted && setLast(({ list }) => ({ attempt, list, failure: explainError(error) })),
    );
    return () => {
      wanted = false;
    };
  }, [client, workspaceId, table, attempt]);

  const settled = last.attempt === attempt;
  return {
    list: last.list,
    isCurrent: settled && !last.failure,
    failure: settled ? last.failure : undefined,
    retry: () => setTries(tries + 1),
  };
}
