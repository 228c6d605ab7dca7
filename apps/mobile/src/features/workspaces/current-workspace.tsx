import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Loading } from '../../ui/Loading';
import { useClient } from '../sync/useClient';

interface CurrentWorkspace {
  /** Null until one is chosen. */
  currentId: string | null;
  choose: (id: string | null) => void;
}

const Context = createContext<CurrentWorkspace | null>(null);
const SHELF = 'current-workspace';

/** Remembers, on this device, which workspace the tabs show. */
export function CurrentWorkspaceProvider({ children }: { children: ReactNode }) {
  const { store } = useClient();
  const [currentId, setCurrentId] = useState<string | null>();

  useEffect(() => {
    store.readShelf(SHELF).then(
      ([saved]) => setCurrentId(typeof saved?.value === 'string' ? saved.value : null),
      () => setCurrentId(null),
    );
  }, [store]);

  const choose = useCallback(
    (id: string | null) => {
      setCurrentId(id);
      // A failing store has its own banner.
      store.update([], () => ({ put: [{ key: SHELF, shelf: SHELF, value: id }] })).catch(() => {});
    },
    [store],
  );

  const current = useMemo(
    () => currentId !== undefined && { currentId, choose },
    [currentId, choose],
  );
  return current ? <Context value={current}>{children}</Context> : <Loading />;
}

export function useCurrentWorkspace(): CurrentWorkspace {
  const current = use(Context);
  if (!current) throw new Error('useCurrentWorkspace needs its provider above it.');
  return current;
}
