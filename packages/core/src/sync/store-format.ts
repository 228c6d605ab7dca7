import type { LocalStore } from './store.ts';

/**
 * Raise this with any change that an older app would misread, and convert older stores below.
 * Every format keeps its number in the same record.
 */
const FORMAT = 1;
const KEY = 'format';

export class NewerStoreError extends Error {
  override name = 'NewerStoreError';
}

/** Comes before any write or push, so that a newer app's outbox is left as it is. */
export async function claimStoreFormat(store: LocalStore): Promise<void> {
  const [record] = await store.readShelf(KEY);
  if (Number(record?.value) > FORMAT) throw new NewerStoreError('A newer app wrote this store.');
  if (record) return;
  // On a full disk the next start tries again.
  store
    .update([KEY], (found) => ({
      put: found.size ? [] : [{ key: KEY, shelf: KEY, value: FORMAT }],
    }))
    .catch(() => {});
}
