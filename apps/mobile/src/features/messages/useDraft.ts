import { useRef, useState } from 'react';
import { useClient } from '../sync/useClient';

/** Text that survives a restart. `key` must not change, and text equal to `blank` is no draft. */
export function useDraft(key: string, blank = '') {
  const { drafts } = useClient();
  const [text, setText] = useState(() => {
    const saved = drafts.get(key);
    return typeof saved === 'string' ? saved : blank;
  });
  const latest = useRef(text);

  return {
    text,
    /** The text as it is now, for a handler that may run before the next render. */
    current: () => latest.current,
    write: (next: string) => {
      setText((latest.current = next));
      drafts.set(key, next === blank ? undefined : next);
    },
  };
}
