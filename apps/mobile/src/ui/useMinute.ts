import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '../platform/foreground';

const MINUTE = 60_000;

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function subscribe(listener: () => void) {
  const timer = setInterval(listener, 1000);
  const stopWatching = onForegroundChange(listener);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The start of the current minute, for what moves with the clock. */
export const useMinute = () => useSyncExternalStore(subscribe, thisMinute);
