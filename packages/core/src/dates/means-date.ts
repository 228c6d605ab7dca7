import type { ParsedResult } from 'chrono-node/en';

const CUE = /\b(?:by|on|before|until|due|next|this)\s+$/i;
const NUMBERED_THING =
  /(?:#|\b(?:invoice|inv|order|po|ref|no|number|aisle|bay|room|unit|item|page|size|version|v)\.?)\s*$/i;

export const namesDay = (read: ParsedResult['start']) =>
  read.isCertain('day') || read.isCertain('weekday') || read.isCertain('month');

/** chrono-node finds whatever could be a date. This keeps what a person would have meant as one. */
export function meansDate({ start, index, text: found }: ParsedResult, text: string): boolean {
  const words = found.replace(/^\W+|\W+$/g, '').toLowerCase();
  const from = index + found.search(/\w/);
  const before = text.slice(0, from);
  const after = text.slice(from + words.length);
  const cued = CUE.test(before) || /^(?:on|next|this)\b/.test(words);
  const last = /^[\s.,!?)]*$/.test(after);

  // Part of something longer: INV-2027-01-04, friday.pdf, Monday's notes.
  if (/[\p{L}\p{N}][-/_.]?$|[@$£€]$/u.test(before) || /^[-/_.@'’]?[\p{L}\p{N}]/u.test(after))
    return false;
  if (/^\d/.test(words) && NUMBERED_THING.test(before)) return false;
  if (/^(?:now|24\/7|(?:for|last|past)\b.*|.*\bago)$/.test(words)) return false;
  // A name or a habit, not one day.
  if (/\b(?:black|good|cyber|every|each)\s+$/i.test(before)) return false;
  // "aisle 4 may be wet"
  if (/\bmay$/.test(words) && /^\s+(?:i|we|be|not|have|need|want)\b/i.test(after)) return false;
  // "sun cream", "sat nav"
  if (/^(?:\w+ )?(?:sun|sat|wed)$/.test(words)) return cued && last;
  // "1/2 pallet", "look at 5 samples", "12.50"
  if (/^(?:on )?\d+\/\d+$/.test(words)) return cued || last;
  if (/^at \d+$/.test(words)) return last;
  if (/^[\d.\s-]+$/.test(words) && !namesDay(start)) return false;
  // A length of time is a date only as "in 2 days": not "5m cable" or "2 day course".
  if (start.tags().has('result/relativeDate'))
    return /^(?:(?:in|within|next)\b|.*\bfrom (?:now|today)$)/.test(words);

  return (
    start.isCertain('day') ||
    start.isCertain('weekday') ||
    start.isCertain('hour') ||
    /^(?:next week|this (?:morning|afternoon|evening)|(?:at )?(?:noon|midday))$/.test(words)
  );
}
