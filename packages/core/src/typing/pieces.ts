// Finds runs of words that are about time, each as long as it can be.
import type { Language, Meaning, Piece, PiecePattern } from './language.ts';

export interface FoundPiece extends Piece {
  start: number;
  end: number;
}

export interface Dialect {
  language: Language;
  /** Whether 3/2 is in March. */
  monthFirst: boolean;
}

const WORD_START = /(?<=^|[\s(,;[])[^\s(,;[]/g;

export function findRuns(text: string, dialect: Dialect): FoundPiece[][] {
  const runs: FoundPiece[][] = [];
  let reached = 0;
  for (const { index } of text.matchAll(WORD_START)) {
    if (index < reached) continue;
    const run = [];
    let found = pieceAt(text, index, dialect.language.pieces, dialect);
    for (; found; found = pieceAfter(text, found.end, dialect)) {
      run.push(found);
      reached = found.end;
    }
    if (run.length > 0) runs.push(run);
  }
  return runs;
}

/** All that the parts say. It is unclear if two of them say different things. */
export function combined(parts: Meaning[]): Meaning {
  const all: Record<string, unknown> = {};
  for (const [field, value] of parts.flatMap((part) => Object.entries(part))) {
    if (value === undefined || ['start', 'end', 'form'].includes(field)) continue;
    if (field in all && all[field] !== value) all.unclear = true;
    all[field] ??= value;
  }
  return all;
}

function pieceAt(text: string, start: number, patterns: PiecePattern[], { monthFirst }: Dialect) {
  let longest: FoundPiece | undefined;
  for (const { pattern, read } of patterns) {
    const [typed, ...groups] = matchAt(pattern, text, start) ?? [];
    if (!typed || (longest && start + typed.length <= longest.end)) continue;
    const found = read(
      groups.map((group) => group?.toLowerCase() ?? ''),
      { typed, before: text.slice(0, start), monthFirst },
    );
    if (found) longest = { ...found, start, end: start + typed.length };
  }
  return longest;
}

function pieceAfter(text: string, end: number, dialect: Dialect): FoundPiece | undefined {
  const { pieces, laterPieces, links } = dialect.language;
  function after(link: RegExp, patterns: PiecePattern[]) {
    const linked = matchAt(link, text, end)?.[0];
    return linked ? pieceAt(text, end + linked.length, patterns, dialect) : undefined;
  }

  const next = after(/\s+/y, [...pieces, ...laterPieces]) ?? after(links.plain, pieces);
  if (next && !text.slice(end, next.start).includes('(')) return next;
  if (next) return text[next.end] === ')' ? { ...next, end: next.end + 1 } : unclear(next);
  const time = after(links.toTime, pieces);
  if (time?.clock) return time;
  const other = after(links.range, pieces);
  return other && unclear(other);
}

const unclear = (found: FoundPiece) => ({ ...found, unclear: true });

function matchAt(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(text) ?? undefined;
}
