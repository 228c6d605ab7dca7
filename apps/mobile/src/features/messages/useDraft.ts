import { isSame, NOTHING_TYPED, typedText, type Typed } from '@ttt/core/mentions/typed';
import { useRef, useState } from 'react';
import { useClient } from '../sync/useClient';

/** Text and mentions that survive a restart. `key` must not change, and `blank` is no draft. */
export function useDraft(key: string, blank = NOTHING_TYPED) {
  const { drafts } = useClient();
  const [typed, setTyped] = useState(() => typedText.safeParse(drafts.get(key)).data ?? blank);
  const latest = useRef(typed);

  return {
    typed,
    /** The draft as it is now, for a handler that may run before the next render. */
    current: () => latest.current,
    write: (next: Typed) => {
      setTyped((latest.current = next));
      drafts.set(key, isSame(next, blank) ? undefined : next);
    },
  };
}
