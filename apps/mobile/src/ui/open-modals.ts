/** How to ask each open modal to close, the topmost last. */
const open = new Set<() => void>();
const listeners = new Set<() => void>();

export function trackModal(requestClose: () => void): () => void {
  open.add(requestClose);
  for (const listener of listeners) listener();
  return () => open.delete(requestClose);
}

export function onModalOpen(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** For the browser's Back, as Android's does by itself. Gives whether there was one. */
export function closeTopModal(): boolean {
  const requestClose = [...open].at(-1);
  requestClose?.();
  return requestClose !== undefined;
}
