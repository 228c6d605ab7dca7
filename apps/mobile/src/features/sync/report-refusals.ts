import type { SyncClient } from '@ttt/core/sync/client';
import { showToast } from '../../ui/toast';
import { refusedChanges } from './refused';

/** Tells of each refusal once. One worth keeping then waits in Unsent; the others are dropped. */
export function reportRefusals(client: SyncClient): () => void {
  const refused = client.query((view) => refusedChanges(view, client));
  const told = new Set(refused.get().flatMap(({ id, isKept }) => (isKept ? id : [])));

  function report() {
    for (const { id, reason, subject, isKept } of refused.get()) {
      if (told.has(id)) continue;
      told.add(id);
      const what = subject ? `Not saved in “${subject}”.` : 'Not saved.';
      showToast(`${what} ${reason}`, { error: true });
      // Later, since the outbox is in the middle of a change. A failing store has its own banner.
      if (!isKept) queueMicrotask(() => void client.discard(id).catch(() => {}));
    }
  }

  report();
  return refused.subscribe(report);
}
