import type { LocalStore } from '../sync/store.ts';

const SHELF = 'drafts';

export const replyDraftKey = (threadId: string) => `reply/${threadId}`;
export const editDraftKey = (messageId: string) => `edit/${messageId}`;
export const newThreadDraftKey = (workspaceId: string) => `new-thread/${workspaceId}`;

/** What the user has typed and not sent. Each change is stored at once, so a restart loses none. */
export class Drafts {
  private values = new Map<string, unknown>();
  private writes = 0;
  private readonly store: LocalStore;

  static async open(store: LocalStore) {
    const drafts = new Drafts(store);
    await drafts.load();
    // A composer that is open in this tab keeps its text; the next one to open gets the other tab's.
    store.onAnnounced((shelf) => {
      if (shelf === SHELF) drafts.load().catch(() => {});
    });
    return drafts;
  }

  private constructor(store: LocalStore) {
    this.store = store;
  }

  get size() {
    return this.values.size;
  }

  get(key: string): unknown {
    return this.values.get(key);
  }

  /** Takes any JSON value; undefined discards the draft. A failing store shows in the sync status. */
  set(key: string, value: unknown) {
    if (value === undefined && !this.values.has(key)) return;
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
    this.writes++;
    const storeKey = `${SHELF}/${key}`;
    this.store
      .update([], () =>
        value === undefined
          ? { remove: [storeKey] }
          : { put: [{ key: storeKey, shelf: SHELF, value }] },
      )
      .then(
        () => this.store.announce(SHELF),
        () => {},
      );
  }

  private async load(): Promise<void> {
    const writes = this.writes;
    const records = await this.store.readShelf(SHELF);
    if (writes !== this.writes) return this.load();
    this.values = new Map(records.map(({ key, value }) => [key.slice(SHELF.length + 1), value]));
  }
}
