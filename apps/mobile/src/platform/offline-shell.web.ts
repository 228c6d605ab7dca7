/** Lets the app open with no network. Browsers offer this only on HTTPS and localhost. */
export function keepShellOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Fails offline and in some private windows. The next start tries again.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
