import { dequal } from 'dequal/lite';
import type { Draft, MutationNamed } from './mutation.ts';
import type { OutboxEntry } from './outbox.ts';
import { RowIndex, type Rows } from './row-index.ts';
import { groupOf, type Table, type TableRow, type Versioned } from './table.ts';

export interface SyncStatus {
  /**
   * `busy` means that the server asks us to wait, and `offline` covers its other errors too.
   * `outdated` means that the app is too old.
   */
  connection: 'connecting' | 'online' | 'busy' | 'offline' | 'outdated';
  /** Why the server is `busy`, if it has said. */
  hold?: string;
  /** It is `offline` because the server answered with an error. */
  serverFailing?: boolean;
  /** The device's store refused the last write. */
  storageFailing: boolean;
  /** The store has been closed, and perhaps emptied: only what is in memory is sure to be left. */
  storageLost: boolean;
}

/** What screens read: the confirmed rows with the outbox's predictions on top. */
export interface View extends Rows {
  readonly userId: string;
  /** The rows without the predictions. */
  readonly confirmed: Rows;
  outbox(): readonly OutboxEntry[];
  /** Whether the stream's first load is complete on this device. */
  isLoaded(stream: string): boolean;
  status(): SyncStatus;
}

export interface ViewSources {
  userId: string;
  mutationNamed: MutationNamed;
  confirmed: Rows;
  outbox(): readonly OutboxEntry[];
  isLoaded(stream: string): boolean;
  status(): SyncStatus;
}

/** The parts of the view that are not rows. */
export type Aspect = 'outbox' | 'streams' | 'status';

/** Keeps the view current, and knows when each part of it last changed. */
export class ViewKeeper {
  revision = 0;
  private predicted = new RowIndex();
  private readonly changedAt = new Map<string, number>();
  private readonly listeners = new Set<(news: TableRow[]) => void>();
  private readonly sources: ViewSources;

  constructor(sources: ViewSources) {
    this.sources = sources;
  }

  /** A view that notes in `reads` which parts are read through it. */
  view(reads?: Set<string>): View {
    const { sources } = this;
    const noting = (rows: Rows): Rows => ({
      get: (table, key) => (reads?.add(table.name), rows.get(table, key)),
      list: (table, group) => (reads?.add(groupPart(table, group)), rows.list(table, group)),
    });
    return {
      ...noting(overlay(sources.confirmed, () => this.predicted)),
      userId: sources.userId,
      confirmed: noting(sources.confirmed),
      outbox: () => (reads?.add('outbox'), sources.outbox()),
      isLoaded: (stream) => (reads?.add('streams'), sources.isLoaded(stream)),
      status: () => (reads?.add('status'), sources.status()),
    };
  }

  /** `streamed`: the rows have just changed, and were not merely read from the store or a page. */
  update(rows: TableRow[], aspects: Aspect[], streamed = false) {
    if (rows.length === 0 && aspects.length === 0) return;
    this.revision++;
    for (const aspect of aspects) this.changedAt.set(aspect, this.revision);
    const predicted = this.predictAgain();
    const changed = [...rows, ...predicted];
    for (const { table, row } of changed) {
      this.changedAt.set(table.name, this.revision);
      this.changedAt.set(groupPart(table, groupOf(table, row)), this.revision);
    }
    for (const listener of this.listeners) listener(streamed ? changed : predicted);
  }

  changedSince(revision: number, parts: Iterable<string>) {
    for (const part of parts) if ((this.changedAt.get(part) ?? 0) > revision) return true;
    return false;
  }

  subscribe(listener: (news: TableRow[]) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Replays the outbox over the confirmed rows, and gives the predictions that changed. */
  private predictAgain(): TableRow[] {
    const { userId, mutationNamed } = this.sources;
    const before = this.predicted;
    const after = new RowIndex();
    const draft: Draft = {
      ...overlay(this.sources.confirmed, () => after),
      put: (table, row) => after.put(table, row),
    };
    for (const { id, stream, name, args, at, state } of this.sources.outbox()) {
      if (state !== 'failed')
        mutationNamed(name)?.predict?.(draft, args, { id, stream, userId, at });
    }
    this.predicted = after;

    const changed = before.all().filter(({ table, row }) => !after.get(table, table.key(row)));
    for (const { table, row } of after.all()) {
      const old = before.get(table, table.key(row));
      if (old && dequal(old, row)) after.put(table, old);
      else changed.push({ table, row });
    }
    return changed;
  }
}

const groupPart = (table: Table, group: string) => `${table.name}/${group}`;

/** `above` is asked for at each read, as each replay of the outbox replaces it. */
function overlay(below: Rows, above: () => Rows): Rows {
  return {
    get: (table, key) => above().get(table, key) ?? below.get(table, key),
    list<Row extends Versioned>(table: Table<Row>, group: string) {
      const top = above().list(table, group);
      const rest = below.list(table, group);
      if (top.length === 0) return rest;
      return [...rest.filter((row) => !above().get(table, table.key(row))), ...top];
    },
  };
}
