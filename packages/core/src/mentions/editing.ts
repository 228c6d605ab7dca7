// A field reports only its new text, so the edit is worked out from the difference. Where that
// leaves doubt about a mention, it becomes plain text: better nobody than the wrong person.
import { moved, type Span, type Typed } from './typed.ts';

export interface Range {
  start: number;
  end: number;
}

/** The field after a change, and where the caret most likely is. `selection` is from before it. */
export function retype(before: Typed, text: string, selection?: Range) {
  const growth = text.length - before.text.length;
  const { first, last } = replaced(before.text, text, selection);
  const spans = before.spans.flatMap((span): Span[] => {
    if (mayBeErased(span, first, last)) return [];
    if (span.end <= last.start) return [span];
    return span.start >= first.end ? [moved(span, growth)] : [];
  });
  return { typed: { text, spans: apart(spans) }, caret: last.end + growth };
}

/** Repeated text can hide where an edit was: this gives its first and last possible place. */
function replaced(old: string, text: string, selection?: Range) {
  if (selection && explains(selection, old, text)) return { first: selection, last: selection };
  const shared = Math.min(old.length, text.length);
  let head = 0;
  while (head < shared && old[head] === text[head]) head++;
  let tail = 0;
  while (tail < shared && old.at(-1 - tail) === text.at(-1 - tail)) tail++;
  return {
    first: { start: Math.min(head, shared - tail), end: old.length - tail },
    last: { start: head, end: old.length - Math.min(tail, shared - head) },
  };
}

const explains = ({ start, end }: Range, old: string, text: string) =>
  end <= old.length &&
  text.length >= old.length - (end - start) &&
  text.startsWith(old.slice(0, start)) &&
  text.endsWith(old.slice(end));

/** Whether some place from `first` to `last` covers the whole span. */
const mayBeErased = (span: Span, first: Range, last: Range) =>
  span.start >= first.start &&
  span.end <= last.end &&
  span.end - span.start <= first.end - first.start;

/** Two spans that claim the same text cannot both be right. */
const apart = (spans: Span[]) =>
  spans
    .filter((a) => spans.every((b) => a === b || a.end <= b.start || b.end <= a.start))
    .sort((a, b) => a.start - b.start);

/** Puts a mention in the place of what was typed to find it. */
export function insertMention(before: Typed, place: Range, person: { id: string; name: string }) {
  const label = `@${person.name}`;
  const rest = before.text.slice(place.end);
  const text = before.text.slice(0, place.start) + label + (rest.startsWith(' ') ? '' : ' ') + rest;
  const span = { userId: person.id, start: place.start, end: place.start + label.length };
  const spans = apart([...retype(before, text, place).typed.spans, span]);
  return { typed: { text, spans }, caret: span.end + 1 };
}
