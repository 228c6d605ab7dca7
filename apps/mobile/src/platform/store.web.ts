import type { LocalStore, StoreChange, StoredRecord } from '@ttt/core/sync/store';
import { NewerStoreError } from '@ttt/core/sync/store-format';
import { deleteDB, openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import { storeName, type StoreOwner } from './store-name';

interface Schema extends DBSchema {
  records: { key: string; value: StoredRecord; indexes: { shelf: string } };
}

export async function openStore(owner: StoreOwner): Promise<LocalStore> {
  const name = storeName(owner);
  let reportLoss: (() => void) | undefined;
  const database: IDBPDatabase<Schema> = await openDB<Schema>(name, 1, {
    upgrade(created) {
      created.createObjectStore('records', { keyPath: 'key' }).createIndex('shelf', 'shelf');
    },
    // Another tab is erasing the database, and waits until this one lets go.
    blocking: () => database.close(),
    terminated: () => reportLoss?.(),
  }).catch((error: unknown) => {
    throw error instanceof Error && error.name === 'VersionError' ? new NewerStoreError() : error;
  });
  // Otherwise a browser that is short of space may clear the outbox. Not every one can be asked.
  navigator.storage?.persist?.().catch(() => {});
  let channel: BroadcastChannel | undefined = new BroadcastChannel(name);

  async function close() {
    channel?.close();
    channel = undefined;
    database.close();
  }

  return {
    readShelf: (shelf) => database.getAllFromIndex('records', 'shelf', shelf),

    async update(keys, decide) {
      const transaction = database.transaction('records', 'readwrite');
      const write = async () => {
        const found = await Promise.all(keys.map((key) => transaction.store.get(key)));
        try {
          const present = found.filter((record) => record !== undefined);
          apply(unwrap(transaction.store), decide(new Map(present.map((one) => [one.key, one]))));
        } catch (error) {
          transaction.abort();
          throw error;
        }
      };
      await Promise.all([write(), transaction.done]);
    },

    announce: (shelf) => channel?.postMessage(shelf),
    onAnnounced(listener) {
      const hear = (event: MessageEvent<string>) => listener(event.data);
      channel?.addEventListener('message', hear);
      return () => channel?.removeEventListener('message', hear);
    },

    onLost: (listener) => void (reportLoss = listener),

    close,
    async destroy() {
      await close();
      await deleteDB(name);
    },
  };
}

/** Takes the bare object store, to spare a promise for each record. A failure aborts them all. */
function apply(
  records: IDBObjectStore,
  { removePrefixes = [], remove = [], put = [] }: StoreChange,
) {
  for (const prefix of removePrefixes) records.delete(IDBKeyRange.bound(prefix, `${prefix}\x7f`));
  for (const key of remove) records.delete(key);
  for (const record of put) records.put(record);
}
