import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The text as it was at the last pause in typing. An emptied field counts at once. */
export function useSettled(typed: string) {
  const [settled, setSettled] = useState(typed);
  if (typed === '' && settled !== '') setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
