import { dequal } from 'dequal/lite';
import type { View, ViewKeeper } from './view.ts';

/** Fits React's `useSyncExternalStore`. */
export interface LiveQuery<Result> {
  /** The same object for as long as the result is equal. */
  get: () => Result;
  /** The listener hears of any change to the view; `get` tells whether it mattered. */
  subscribe: (listener: () => void) => () => void;
}

/** `select` runs again only when something that it read has changed. It must give plain data. */
export function liveQuery<Result>(
  keeper: ViewKeeper,
  select: (view: View) => Result,
): LiveQuery<Result> {
  let last: { result: Result; reads: Set<string>; revision: number } | undefined;
  return {
    get() {
      if (!last || keeper.changedSince(last.revision, last.reads)) {
        const reads = new Set<string>();
        const result = keepEqualParts(last?.result, select(keeper.view(reads))) as Result;
        last = { result, reads, revision: keeper.revision };
      }
      return last.result;
    },
    subscribe: (listener) => keeper.subscribe(listener),
  };
}

/** Reuses what is unchanged, matching list items by `id`, so that only changed rows render again. */
function keepEqualParts(old: unknown, next: unknown): unknown {
  if (dequal(old, next)) return old;
  if (Array.isArray(old) && Array.isArray(next)) {
    const oldById = new Map<unknown, unknown>(
      old.map((item, index) => [idOf(item) ?? index, item]),
    );
    return next.map((item, index) => keepEqualParts(oldById.get(idOf(item) ?? index), item));
  }
  if (isRecord(old) && isRecord(next) && !('version' in next)) {
    return Object.fromEntries(
      Object.entries(next).map(([key, value]) => [key, keepEqualParts(old[key], value)]),
    );
  }
  return next;
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value?.constructor === Object;

const idOf = (item: unknown) => (isRecord(item) ? item.id : undefined);
