import { snooze } from '@ttt/core/snooze/actions';
import type { SnoozeEnd } from '@ttt/core/snooze/queries';
import { untilPhrase } from '@ttt/core/snooze/wording';
import type { SyncClient } from '@ttt/core/sync/client';
import type { Thread } from '@ttt/core/threads/tables';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';

/** Gives whether it worked. */
export const snoozeWithUndo = (client: SyncClient, thread: Thread, end: SnoozeEnd) =>
  attempt(
    snooze(client, thread, end).then((undo) =>
      showToast(`Snoozed ${untilPhrase(end, Date.now())}`, {
        action: { label: 'Undo', onPress: () => attempt(undo()) },
      }),
    ),
  );
