import { deviceClock } from '../clock.ts';
import type { SyncClient } from '../sync/client.ts';
import type { TableRow } from '../sync/table.ts';
import { areOutdated } from './outdated.ts';
import type { SearchRequest } from './request.ts';
import { Search, type SearchState } from './search.ts';

/** Changes that come close together share one new search. */
const GATHER_MS = 300;

export interface LiveSearchState extends SearchState {
  /** The hits are about to be replaced. */
  outdated: boolean;
}

/**
 * A search that stays true. After a change that touches its hits it searches again, and shows the
 * old hits until the new ones are whole. Fits React's `useSyncExternalStore`.
 */
export class LiveSearch {
  private state: LiveSearchState;
  private shown: Search;
  private next: Search | undefined;
  private outdated = false;
  private paused = false;
  /** Changes that came during a search, which only its hits can judge. */
  private changes: TableRow[] = [];
  private cancelRefresh: (() => void) | undefined;
  private stopFollowing: (() => void) | undefined;
  private listener: (() => void) | undefined;
  private readonly client: SyncClient;
  private readonly request: SearchRequest;

  constructor(client: SyncClient, request: SearchRequest) {
    this.client = client;
    this.request = request;
    this.shown = new Search(client, request);
    this.state = { ...this.shown.get(), outdated: false };
  }

  readonly get = () => this.state;

  /** Takes one listener, which starts the search. */
  readonly subscribe = (listener: () => void) => {
    this.listener = listener;
    this.follow(this.shown);
    const stopNews = this.client.onNews((rows) => {
      if (this.outdated) return;
      this.changes = this.changes.concat(rows);
      this.review();
    });
    return () => {
      this.listener = undefined;
      stopNews();
      // From here on it hears nothing.
      this.outdated = true;
      this.stopFollowing?.();
      this.review();
    };
  };

  readonly more = () => this.shown.more();

  /** Out of sight, it only notes that it must search again. */
  setPaused(paused: boolean) {
    this.paused = paused;
    this.review();
  }

  /** Searches again now, as far down as the list has been read. Never fails. */
  readonly refresh = async () => {
    const next = (this.next = new Search(this.client, this.request));
    const stop = next.subscribe(() => {});
    this.outdated = false;
    this.changes = [];
    this.review();
    await next.fill(this.shown.get().hits.length);
    stop();
    if (this.next !== next) return;
    this.next = undefined;
    this.shown = next;
    if (this.listener) this.follow(next);
    this.review();
  };

  private follow(search: Search) {
    this.stopFollowing?.();
    this.stopFollowing = search.subscribe(() => this.review());
  }

  private review() {
    const { hits, searching, deviceOnly } = this.shown.get();
    const isIdle = !searching && !this.next;
    if (isIdle && this.changes.length > 0)
      this.outdated = areOutdated(this.client.view, this.request, hits, this.changes.splice(0));

    if (this.outdated && !this.paused && this.listener) {
      this.cancelRefresh ??= deviceClock.after(GATHER_MS, () => void this.refresh());
    } else {
      this.cancelRefresh?.();
      this.cancelRefresh = undefined;
    }

    const state = { hits, searching, deviceOnly, outdated: this.outdated || !!this.next };
    if (
      Object.entries(state).every(([key, value]) => this.state[key as keyof typeof state] === value)
    )
      return;
    this.state = state;
    this.listener?.();
  }
}
