export function onNetworkChange(listener: () => void): () => void {
  const listening = new AbortController();
  addEventListener('online', listener, { signal: listening.signal });
  addEventListener('offline', listener, { signal: listening.signal });
  return () => listening.abort();
}
