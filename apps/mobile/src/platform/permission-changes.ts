import { onForegroundChange } from './foreground';

const listeners = new Set<() => void>();

/** Calls back after a prompt, and on each return to the app, which may be from the settings. */
export function onPermissionChange(listener: () => void): () => void {
  listeners.add(listener);
  const stopWatching = onForegroundChange((inForeground) => inForeground && listener());
  return () => {
    listeners.delete(listener);
    stopWatching();
  };
}

export function reportPrompt(): void {
  for (const listener of listeners) listener();
}
