import type { Unsent } from '@ttt/core/unsent/watch';
import { showToast } from '../../ui/toast';

/** Tells of each refusal as it comes. The banner and Unsent are what lasts. */
export function announceUnsent(unsent: Unsent): () => void {
  const told = new Set(unsent.get().map(({ id }) => id));
  return unsent.subscribe(() => {
    for (const { id, source, title, threadId, reason } of unsent.get()) {
      if (source !== 'outbox' || told.has(id)) continue;
      told.add(id);
      showToast(`${threadId ? `Not saved in “${title}”.` : 'Not saved.'} ${reason}`, {
        error: true,
      });
    }
  });
}
