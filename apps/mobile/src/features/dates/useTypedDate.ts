import type { readDate } from '@ttt/core/dates/typed-date';
import { useEffect, useMemo, useState } from 'react';
import { useMinute } from '../../ui/useMinute';

/**
 * The date that the text names, until `dismiss` says that those words are only text. Words that
 * were already in the `saved` text are left alone.
 */
export function useTypedDate(text: string, saved = '') {
  const now = useMinute();
  const [reader, setReader] = useState<{ readDate: typeof readDate }>();
  const [dismissed, setDismissed] = useState<string>();

  useEffect(() => {
    // If it can't be loaded, the pickers still work.
    import('@ttt/core/dates/typed-date').then(setReader, () => {});
  }, []);

  const read = useMemo(() => reader?.readDate(text, now), [reader, text, now]);
  const typed = read && read.words !== dismissed && !saved.includes(read.words) ? read : undefined;
  return { typed, dismiss: () => setDismissed(read?.words) };
}
