/** Requests in progress get ten seconds, and PostgreSQL's last checkpoint the rest. */
const STOP_LIMIT_MS = 30_000;

/**
 * Settles on a stop signal or the launcher's death. A repeated signal changes nothing, since one
 * Ctrl-C arrives from the terminal, from npm and from the launcher.
 */
export async function stopRequest(): Promise<void> {
  await new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(event, resolve);
    if (process.send && !process.connected) resolve(undefined);
  });
  setTimeout(() => {
    console.error('The server did not stop in time, so it was ended.');
    process.exit(1);
  }, STOP_LIMIT_MS).unref();
}
