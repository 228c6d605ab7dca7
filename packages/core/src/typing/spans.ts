export interface Span {
  start: number;
  end: number;
}

/** Only marks, #words and headings such as "Fwd:" stand before `index`. */
export const startsLine = (line: string, index: number) =>
  /^(?:[\s,:;(–—-]|#\S+\s|\p{L}+[:：])*$/u.test(line.slice(0, index));

/** Only marks and #words stand after `index`. */
export const endsLine = (line: string, index: number) =>
  /^(?:[\s,.!?)]|#\S+(?!\S))*$/.test(line.slice(index));

/** The line with spaces in place of the span, so that all else keeps its place. */
export const blanked = (line: string, { start, end }: Span) =>
  line.slice(0, start) + ' '.repeat(end - start) + line.slice(end);

/** The line without the spans, nor the marks that only set them off. */
export function without(line: string, spans: Span[]): string {
  if (spans.length === 0) return line;
  return [...spans]
    .sort((a, b) => b.start - a.start)
    .reduce((text, { start, end }) => joined(text.slice(0, start), text.slice(end)), line)
    .replace(/\s+/g, ' ')
    .trim();
}

const OPENING = /[([]\s*$/;
const CLOSING = /^\s*[)\]]/;

function joined(before: string, after: string): string {
  if (OPENING.test(before) && CLOSING.test(after))
    return joined(before.replace(OPENING, ''), after.replace(CLOSING, ''));
  if (/^\s*$|[(:]\s*$/.test(before) && /[^\s.!?]/.test(after))
    return before + after.replace(/^(?:[\s,:;]|[.–—-](?=\s))+/, '');
  // Whatever mark comes next takes the place of the one before.
  const marked = /^\s*(?:$|[,:;.!?)]|[–—-]\s)/.test(after);
  return (marked ? before.replace(/(?:[\s,:;]|\s[–—-])+$/, '') : before) + after;
}
