/** How the app came to the screen that it shows. */
export type Move = 'forward' | 'back' | 'stay';

interface Entry {
  /** How many of the app's entries come before it. */
  depth: number;
  path: string;
  previousPath?: string;
  visit: unknown;
}

interface App {
  /** What is shown now. The visit is kept with the entry, through a reload too. */
  describe: () => { address: string; visit: unknown };
  /** Shows the entry that the user has gone to. */
  restore: () => void;
  /** Gives whether it has used Back for something else, so that the screen must stay. */
  intercept: () => boolean;
}

/** A browser that has forgotten the entry that we ask for never answers. */
const TRAVEL_MS = 2000;

const savedEntry = () => (history.state as { entry?: Entry } | null)?.entry;
export const savedVisit = () => savedEntry()?.visit;

/** Gives each screen that is visited an entry. A filter or a search only changes its entry. */
export function followHistory({ describe, restore, intercept }: App) {
  let here = savedEntry();
  let lastMove: Move = 'stay';
  /** Set while the browser goes where we have sent it, when nothing may be written. */
  let travelling: ReturnType<typeof setTimeout> | undefined;

  function record(move: Move) {
    lastMove = move;
    if (travelling) return;
    const path = pathOf(describe().address);
    const moved = here !== undefined && here.path !== path;
    if (moved && move === 'forward') write('pushState');
    else if (moved && move === 'back' && here?.previousPath === path) travel(-1);
    else write('replaceState');
  }

  function write(method: 'pushState' | 'replaceState') {
    const { address, visit } = describe();
    const place =
      here && method === 'pushState' ? { depth: here.depth + 1, previousPath: here.path } : here;
    here = { depth: 0, ...place, path: pathOf(address), visit };
    history[method]({ entry: here }, '', address);
  }

  function travel(steps: number) {
    travelling = setTimeout(() => arrive('stay'), TRAVEL_MS);
    history.go(steps);
  }

  function arrive(move: Move) {
    clearTimeout(travelling);
    travelling = undefined;
    here = savedEntry();
    record(move);
  }

  function onPopState() {
    if (travelling) return arrive(lastMove);
    const there = savedEntry();
    const steps = here && there ? here.depth - there.depth : 0;
    if (steps !== 0 && intercept()) return travel(steps);
    here = there;
    restore();
  }

  addEventListener('popstate', onPopState);
  return {
    record,
    /** From the first entry Back leaves the app, and there is nothing to intercept. */
    keepBackInApp: () => {
      if (here?.depth === 0 && !travelling) write('pushState');
    },
    stop: () => {
      clearTimeout(travelling);
      removeEventListener('popstate', onPopState);
    },
  };
}

const pathOf = (address: string) => address.replace(/\?.*/, '');
