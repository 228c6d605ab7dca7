import type { DraftHome, StoredDraft } from '@ttt/core/drafts/thread-drafts';
import { isSame, NOTHING_TYPED, typedText, type Typed } from '@ttt/core/mentions/typed';
import { useSyncExternalStore } from 'react';
import { useClient } from '../sync/useClient';

/** Text and mentions that survive a restart, and are the same in every tab. `blank` is no draft. */
export function useDraft(key: string, home: DraftHome, blank = NOTHING_TYPED) {
  const { drafts } = useClient();
  const stored = useSyncExternalStore(drafts.subscribe, () => drafts.get(key));
  const read = (value: unknown) => typedText.safeParse(value).data ?? blank;

  return {
    typed: read(stored),
    /** The draft as it is now, for a handler that may run before the next render. */
    current: () => read(drafts.get(key)),
    write: (next: Typed) =>
      drafts.set(key, isSame(next, blank) ? undefined : ({ ...next, home } satisfies StoredDraft)),
  };
}
