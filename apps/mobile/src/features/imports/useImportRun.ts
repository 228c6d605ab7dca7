import { importTasks } from '@ttt/core/imports/actions';
import type { Task } from '@ttt/core/imports/mutations';
import { explainError } from '@ttt/core/refusals';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../ui/toast';
import { countOf } from '../../ui/words';
import { useClient } from '../sync/useClient';

type Stage = { at: 'preview' | 'saving' | 'done' } | { at: 'stopped'; message: string };

export type ImportRun = ReturnType<typeof useImportRun>;

/** Saves a file's tasks, and after an interruption those that are left. */
export function useImportRun(workspaceId: string) {
  const client = useClient();
  const [stage, setStage] = useState<Stage>({ at: 'preview' });
  const [saved, setSaved] = useState<ReadonlySet<string | undefined>>(new Set());
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function save(tasks: Partial<Task>[]) {
    const keys = new Set(saved);
    const threads = countOf(keys.size + tasks.length, 'thread');
    setStage({ at: 'saving' });
    try {
      await importTasks(client, workspaceId, tasks, (batch) => {
        for (const { key } of batch) keys.add(key);
        setSaved(new Set(keys));
      });
      setStage({ at: 'done' });
      if (!isMounted.current) showToast(`${threads} imported`);
    } catch (error) {
      // A batch whose reply was lost may be saved as well.
      const stopped = `The import stopped with ${keys.size} of ${threads} known to be saved.`;
      setStage({ at: 'stopped', message: `${stopped} ${explainError(error)}` });
      if (!isMounted.current)
        showToast(`${stopped} Import the file again to add the rest.`, { error: true });
    }
  }

  return { stage, saved, save };
}
