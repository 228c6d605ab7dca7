let listener: ((path: string) => void) | undefined;
/** A tap that came while nobody was signed in. */
let waiting: string | undefined;

export function onNotificationTap(open: (path: string) => void): () => void {
  listener = open;
  if (waiting) open(waiting);
  waiting = undefined;
  return () => {
    listener = undefined;
  };
}

/** For the modules that show notifications in a browser. */
export function reportTap(path: string): void {
  window.focus();
  if (listener) listener(path);
  else waiting = path;
}
