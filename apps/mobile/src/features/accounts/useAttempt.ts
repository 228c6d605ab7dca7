import { AccountError, type AccountErrorCode } from '@ttt/core/accounts/account-error';
import { fetchConfig } from '@ttt/core/accounts/api';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onNetworkChange } from '../../platform/connectivity';
import { transport } from '../../platform/credentials';

type Task = () => Promise<unknown>;

interface Problem {
  code: AccountErrorCode | 'device';
  message: string;
}

export interface Attempt {
  /** The name of the task under way. */
  running?: string;
  problem?: Problem;
  run: (name: string, task: Task) => Promise<void>;
  retry: () => Promise<void>;
}

/**
 * Runs a screen's requests one at a time, and remembers what went wrong. Given the server, it also
 * notices a missing connection before the user has typed anything.
 */
export function useAttempt(serverUrl?: string): Attempt {
  const [running, setRunning] = useState<string>();
  const [problem, setProblem] = useState<Problem>();
  const busy = useRef(false);
  const failed = useRef<{ name: string; task: Task }>(undefined);

  const checkConnection = useCallback(async () => {
    if (!serverUrl) return;
    return fetchConfig({ serverUrl, transport }).then(
      () => setProblem((shown) => (shown?.code === 'unreachable' ? undefined : shown)),
      (error: unknown) => {
        const found = describe(error);
        if (found.code === 'unreachable') setProblem((shown) => shown ?? found);
      },
    );
  }, [serverUrl]);

  useEffect(() => {
    void checkConnection();
    return onNetworkChange(() => void checkConnection());
  }, [checkConnection]);

  async function run(name: string, task: Task) {
    if (busy.current) return;
    busy.current = true;
    failed.current = undefined;
    setRunning(name);
    setProblem(undefined);
    try {
      await task();
    } catch (error) {
      failed.current = { name, task };
      setProblem(describe(error));
    }
    busy.current = false;
    setRunning(undefined);
  }

  const retry = () =>
    failed.current ? run(failed.current.name, failed.current.task) : checkConnection();

  return { running, problem, run, retry };
}

function describe(error: unknown): Problem {
  if (error instanceof AccountError) return { code: error.code, message: error.message };
  return { code: 'device', message: 'This device could not save your sign-in. Check its storage.' };
}
