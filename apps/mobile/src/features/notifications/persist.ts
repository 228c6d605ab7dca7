import { onNetworkChange } from '../../platform/connectivity';
import { onForegroundChange } from '../../platform/foreground';

const RETRY_MS = 60_000;

/** Does `work` now, on `again`, and on each return to the app. After a failure it keeps trying. */
export function persist(work: () => Promise<unknown>) {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function again() {
    clearTimeout(retry);
    retry = undefined;
    if (stopped) return;
    work().catch(() => {
      if (!stopped) retry ??= setTimeout(again, RETRY_MS);
    });
  }

  const stopNetwork = onNetworkChange(() => retry !== undefined && again());
  const stopForeground = onForegroundChange((inForeground) => inForeground && again());
  again();

  return {
    again,
    stop: () => {
      stopped = true;
      clearTimeout(retry);
      stopNetwork();
      stopForeground();
    },
  };
}
