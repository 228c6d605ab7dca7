import type { Clock } from '../clock.ts';
import type { LocalStore } from '../sync/store.ts';

const SHELF = 'drafts';
const RETRY_MS = 2000;

export const replyDraftKey = (threadId: string) => `reply/${threadId}`;
export const editDraftKey = (messageId: string) => `edit/${messageId}`;
export const newThreadDraftKey = (workspaceId: string) => `new-thread/${workspaceId}`;

/** What the user has typed and not sent. Each change is stored at once, so a restart loses none. */
export class Drafts {
  private values = new Map<string, unknown>();
  private readonly unsaved = new Set<string>();
  private writes = 0;
  private closed = false;
  private cancelRetry: (() => void) | undefined;
  private readonly store: LocalStore;
  private readonly clock: Clock;

  static async open(store: LocalStore, clock: Clock) {
    const drafts = new Drafts(store, clock);
    await drafts.load();
    // A composer that is open in this tab keeps its text; the next one to open gets the other tab's.
    store.onAnnounced((shelf) => {
      if (shelf === SHELF) drafts.load().catch(() => {});
    });
    return drafts;
  }

  private constructor(store: LocalStore, clock: Clock) {
    this.store = store;
    this.clock = clock;
  }

  get size() {
    return this.values.size;
  }

  get(key: string): unknown {
    return this.values.get(key);
  }

  /**
   * Takes any JSON value; undefined discards the draft. A failing store shows in the sync status,
   * and is tried again until it has the draft.
   */
  set(key: string, value: unknown) {
    if (value === undefined && !this.values.has(key)) return;
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
    this.unsaved.add(key);
    void this.save();
  }

  close() {
    this.closed = true;
    this.cancelRetry?.();
  }

  private async save() {
    this.cancelRetry?.();
    const write = ++this.writes;
    const records = [...this.unsaved].map((key) => ({
      key: `${SHELF}/${key}`,
      shelf: SHELF,
      value: this.values.get(key),
    }));
    const saved = await this.store
      .update([], () => ({
        remove: records.map(({ key }) => key),
        put: records.filter(({ value }) => value !== undefined),
      }))
      .then(
        () => true,
        () => false,
      );
    if (saved) this.store.announce(SHELF);
    // A later write carries all that this one did.
    if (write !== this.writes || this.closed) return;
    if (saved) this.unsaved.clear();
    else this.cancelRetry = this.clock.after(RETRY_MS, () => void this.save());
  }

  private async load(): Promise<void> {
    const writes = this.writes;
    const records = await this.store.readShelf(SHELF);
    if (writes !== this.writes) return this.load();
    const values = new Map(records.map(({ key, value }) => [key.slice(SHELF.length + 1), value]));
    for (const key of this.unsaved) {
      if (this.values.has(key)) values.set(key, this.values.get(key));
      else values.delete(key);
    }
    this.values = values;
  }
}
