import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '../platform/foreground';

const midnight = () => new Date().setHours(0, 0, 0, 0);

/** Checks often, since a timer set for midnight would miss a sleep or a change of zone. */
function subscribe(listener: () => void) {
  const timer = setInterval(listener, 30_000);
  const stopWatching = onForegroundChange(listener);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The start of the device's day. It changes once a day, and so do the labels made from it. */
export const useToday = () => useSyncExternalStore(subscribe, midnight);
