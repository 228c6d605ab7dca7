export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  addEventListener('online', () => listener(true), { signal: listening.signal });
  addEventListener('offline', () => listener(false), { signal: listening.signal });
  return () => listening.abort();
}
