let listener: ((path: string) => void) | undefined;

export function onNotificationTap(open: (path: string) => void): () => void {
  listener = open;
  return () => {
    listener = undefined;
  };
}

/** For the modules that show notifications in a browser. */
export function reportTap(path: string): void {
  window.focus();
  listener?.(path);
}
