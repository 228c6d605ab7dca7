// Reads marks as inline.ts does, but without its parser, which lists must not wait for.
import { markAt } from './marks.ts';

/** A span of code with its ticks, a run of ticks that nothing closes, or a run of one mark. */
const PIECES = /(`+)(?!`)(.*?[^`])\1(?!`)|`+|\*+|_+/g;

/**
 * A line without its bold, italic and code marks. If the line was cut short, a mark that is still
 * open at its end is taken to close in the part that is missing.
 */
export function unmark(line: string, isCut: boolean): string {
  const parts: { text: string }[] = [];
  const open: { text: string }[] = [];
  let done = 0;

  for (const { 0: run, 2: code, index } of line.matchAll(PIECES)) {
    const part = { text: code ?? run };
    parts.push({ text: line.slice(done, index) }, part);
    done = index + run.length;
    if (code !== undefined) continue;
    if (isCut && done === line.length) part.text = '';
    else if (run.startsWith('`')) {
      if (!isCut) continue;
      part.text = line.slice(done).replace(/`+$/, '');
      done = line.length;
      break;
    } else {
      const { opens, closes } = markAt(line, index, run.length);
      if (closes) close(open, part);
      if (opens && part.text) open.push(part);
    }
  }

  if (isCut) for (const mark of open) mark.text = '';
  return parts.map(({ text }) => text).join('') + line.slice(done);
}

/** Cancels a closing run against the open ones of its kind, innermost first. */
function close(open: { text: string }[], closer: { text: string }) {
  while (closer.text) {
    const at = open.findLastIndex(({ text }) => text[0] === closer.text[0]);
    const opener = open[at];
    if (!opener) return;
    const paired = Math.min(opener.text.length, closer.text.length);
    opener.text = opener.text.slice(paired);
    closer.text = closer.text.slice(paired);
    open.length = opener.text ? at + 1 : at;
  }
}
