import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { readTabValue, writeTabValue } from '../../platform/tab-value';
import { useClient } from '../sync/useClient';
import { saveCurrentWorkspace } from './saved-workspace';

interface CurrentWorkspace {
  /** Null until one is chosen. */
  currentId: string | null;
  choose: (id: string | null) => void;
}

const Context = createContext<CurrentWorkspace | null>(null);

interface ProviderProps {
  /** As saved when the store was opened. */
  initialId: string | null;
  children: ReactNode;
}

/** Which workspace the tabs show. Each browser tab keeps its own, and a new one starts in the last. */
export function CurrentWorkspaceProvider({ initialId, children }: ProviderProps) {
  const { store, userId } = useClient();
  const key = `workspace-of-${userId}`;
  const [currentId, setCurrentId] = useState(() => readTabValue(key) || initialId);
  useEffect(() => writeTabValue(key, currentId ?? ''), [key, currentId]);

  const choose = useCallback(
    (id: string | null) => {
      setCurrentId(id);
      saveCurrentWorkspace(store, id);
    },
    [store],
  );

  const current = useMemo(() => ({ currentId, choose }), [currentId, choose]);
  return <Context value={current}>{children}</Context>;
}

export function useCurrentWorkspace(): CurrentWorkspace {
  const current = use(Context);
  if (!current) throw new Error('useCurrentWorkspace needs its provider above it.');
  return current;
}
