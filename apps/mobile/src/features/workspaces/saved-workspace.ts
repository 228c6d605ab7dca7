import type { LocalStore } from '@ttt/core/sync/store';

const SHELF = 'current-workspace';

export const readCurrentWorkspace = (store: LocalStore): Promise<string | null> =>
  store.readShelf(SHELF).then(
    ([saved]) => (typeof saved?.value === 'string' ? saved.value : null),
    () => null,
  );

export function saveCurrentWorkspace(store: LocalStore, id: string | null) {
  // A failing store has its own banner.
  store.update([], () => ({ put: [{ key: SHELF, shelf: SHELF, value: id }] })).catch(() => {});
}
