import { changeThreads, commonAssignees, threadsById } from '@ttt/core/selection/actions';
import { statusLabel } from '@ttt/core/threads/statuses';
import { useState } from 'react';
import { hapticTick } from '../../platform/haptics';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { AssigneeSheet } from '../threads/AssigneeSheet';
import { StatusSheet } from '../threads/StatusSelector';
import { useWorkspace } from '../workspaces/useWorkspace';
import { offerUndo } from './offer-undo';

const shared = <Value,>(values: Value[]) => (new Set(values).size === 1 ? values[0] : undefined);

/** The sheets that change the status or the assignee of these threads, with an undo. */
export function useThreadChanges(ids: string[], onChanged?: () => void) {
  const client = useClient();
  const threads = useQuery(threadsById, ids);
  const people = useQuery(commonAssignees, useWorkspace().id, ids);
  const [choosing, setChoosing] = useState<'status' | 'assignee'>();
  const close = () => setChoosing(undefined);

  async function report(changing: ReturnType<typeof changeThreads>, outcome: string) {
    if (!(await attempt(changing))) return;
    const { count, undo } = await changing;
    onChanged?.();
    if (count === 0) return;
    hapticTick();
    offerUndo(`${count === 1 ? 'Thread' : `${count} threads`} ${outcome}`, undo);
  }

  const sheet =
    choosing === 'status' ? (
      <StatusSheet
        value={shared(threads.map(({ status }) => status))}
        onChange={(status) =>
          report(changeThreads(client, ids, 'status', status), `set to ${statusLabel[status]}`)
        }
        onClose={close}
      />
    ) : choosing === 'assignee' ? (
      <AssigneeSheet
        people={people}
        value={shared(threads.map(({ assignee_id }) => assignee_id)) ?? ''}
        onChange={(userId) =>
          report(
            changeThreads(client, ids, 'assignee_id', userId),
            `assigned to ${people.find(({ id }) => id === userId)?.label}`,
          )
        }
        onClose={close}
      />
    ) : null;

  return {
    sheet,
    possible: threads.length > 0,
    chooseStatus: () => setChoosing('status'),
    chooseAssignee: () => setChoosing('assignee'),
  };
}
