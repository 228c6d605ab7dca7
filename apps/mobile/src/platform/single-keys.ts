import { useSyncExternalStore } from 'react';

const KEY = 'single-keys';

function subscribe(listener: () => void) {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

/** Whether this browser takes shortcuts that are a character alone. */
export const singleKeysOn = () => localStorage.getItem(KEY) !== 'off';
export const useSingleKeys = () => useSyncExternalStore(subscribe, singleKeysOn);

export function setSingleKeys(on: boolean) {
  localStorage.setItem(KEY, on ? 'on' : 'off');
  // The browser tells only the other tabs.
  dispatchEvent(new Event('storage'));
}
