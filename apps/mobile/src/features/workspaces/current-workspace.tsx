import { createContext, use, useCallback, useMemo, useState, type ReactNode } from 'react';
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

/** Remembers, on this device, which workspace the tabs show. */
export function CurrentWorkspaceProvider({ initialId, children }: ProviderProps) {
  const { store } = useClient();
  const [currentId, setCurrentId] = useState(initialId);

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
