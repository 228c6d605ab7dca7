/** A JSON value under a key. Records on one shelf are read together. */
export interface StoredRecord {
  key: string;
  shelf: string;
  value: unknown;
}

/** Applied in this order: prefixes, then removals, then puts. */
export interface StoreChange {
  removePrefixes?: string[];
  remove?: string[];
  put?: StoredRecord[];
}

/**
 * What a device keeps for one user. Calls take effect in the order in which they are made, and
 * keys hold only printable ASCII.
 */
export interface LocalStore {
  readShelf(shelf: string): Promise<StoredRecord[]>;

  /**
   * Reads `keys` and applies what `decide` makes of them, in one transaction, so that two browser
   * tabs cannot overwrite each other. Resolves once the change is committed.
   */
  update(
    keys: string[],
    decide: (found: ReadonlyMap<string, StoredRecord>) => StoreChange,
  ): Promise<void>;

  /** Tells other tabs that a shelf is worth reading again. Phones have no other tabs. */
  announce(shelf: string): void;
  onAnnounced(listener: (shelf: string) => void): () => void;

  /** A browser may close a store, or clear it, while it is in use. */
  onLost?(listener: () => void): void;

  /** Lets go of the device's database; what was stored stays. */
  close(): Promise<void>;
  /** Closes the store and erases everything in it. */
  destroy(): Promise<void>;
}
