import { newRows } from '@ttt/core/imports/actions';
import { UnreadableFile } from '@ttt/core/imports/limits';
import type { Encoding } from '@ttt/core/imports/table';
import type { TaskList } from '@ttt/core/imports/task-list';
import { explainError } from '@ttt/core/refusals';
import { CallError } from '@ttt/core/sync/protocol';
import { useState } from 'react';
import type { PickedFile } from '../../platform/file-types';
import { pickDocuments } from '../../platform/pickers';
import type { Action } from '../../ui/InlineAction';
import { useClient } from '../sync/useClient';

/** Its `rows` are the new ones, and `known` counts those that the workspace already has. */
export type TaskFile = TaskList & { name: string; known: number };

type State =
  | { at: 'start' | 'reading' }
  | { at: 'failed'; message: string; remedy?: Action }
  | { at: 'read'; file: TaskFile };

const UNREADABLE = 'This file could not be opened.';

export function useTaskFile(workspaceId: string) {
  const client = useClient();
  const [state, setState] = useState<State>({ at: 'start' });

  async function read(picked: PickedFile, encoding?: Encoding) {
    setState({ at: 'reading' });
    try {
      const { readTaskList } = await import('@ttt/core/imports/task-list');
      const list = await readTaskList(picked.content, encoding);
      const rows = await newRows(client, workspaceId, list.rows);
      const known = list.rows.length - rows.length;
      setState({ at: 'read', file: { ...list, name: picked.name, rows, known } });
    } catch (error) {
      if (error instanceof UnreadableFile) {
        const remedy = { label: 'Read as it is', onPress: () => read(picked, 'windows-1252') };
        setState({ at: 'failed', message: error.message, ...(error.garbled && { remedy }) });
      } else {
        const message = error instanceof CallError ? explainError(error) : UNREADABLE;
        const remedy = { label: 'Try again', onPress: () => read(picked, encoding) };
        setState({ at: 'failed', message, remedy });
      }
    }
  }

  async function choose() {
    const [picked] = await pickDocuments();
    if (picked) await read(picked);
  }

  return {
    state,
    choose: () => choose().catch(() => setState({ at: 'failed', message: UNREADABLE })),
  };
}
