import { SIGNATURE_MARK } from '@ttt/core/mail/html';
import { tidy } from '@ttt/core/mail/letter';
import { firstCharacters } from '@ttt/core/text';
import { compareQuotation, LAST_LINE, lineSums } from '../line-sums.ts';
import { findQuotation, isQuoted } from './quotation.ts';
import { answerLines, isFormula, splitSignature } from './signature.ts';

export interface Answered {
  /** Our name, our addresses and the subject. */
  marks: string[];
  /** Of the mail that is answered, if it is known. */
  sums?: number[];
  /** The name of the member who answers. */
  author: string;
}

const MOST_CUT = 5000;
const NOT_COMPARED =
  'The server does not know the mail that it answers, so anything that you typed inside the quotation was left out. Write above the quotation.';

/**
 * What the member wrote above, between and below the quoted lines. `cuts` tell them of all that was
 * left out and may be their own words: no shape tells a job title or a disclaimer from a remark.
 */
export function readReply(mail: string, answered: Answered): { text: string; cuts: string[] } {
  const { marks, author } = answered;
  const lines = mail.split('\n');
  const none = { start: lines.length, body: lines.length, unmarked: false };
  const { start, body, unmarked } = findQuotation(lines, marks) ?? none;
  const above = lines.slice(0, start);
  const below = lines.slice(body);

  const between = unmarked ? [] : ownRuns(below);
  const quoted = unmarked ? below : below.filter(isQuoted).map((line) => line.replace(/^> ?/, ''));
  const inside = readQuotation(quoted.join('\n').trim(), answered);

  // People sign above the quotation, or at the very end.
  const last = between.pop() ?? [];
  const top = splitSignature(above);
  const end = splitSignature(last, answerLines(last, author));
  const join = (runs: string[][]) =>
    clean([...runs.map((run) => run.join('\n')), ...inside.answers].join('\n\n'));

  const text = join([top.text, ...between, end.text]);
  // With nothing else, the "signature" is the reply: "Cheers!", or text typed into that field.
  if (!text) return { text: join([above, last]), cuts: inside.cuts };
  const signature = [...top.signature, ...end.signature];
  const cuts = cutOf('This was taken for your signature, and left out:', signature, author);
  return { text, cuts: [...cuts, ...inside.cuts] };
}

function readQuotation(quotation: string, { marks, sums, author }: Answered) {
  const { before, answers, after } = compareQuotation(quotation, sums ?? lineSums(LAST_LINE));
  // What is left of the introduction, such as the end of a wrapped subject.
  const isOurs = (line: string) => marks.some((mark) => line.includes(mark) || mark.includes(line));
  const strange = [
    ...(sums ? before.split('\n').filter((line) => !isOurs(line)) : []),
    ...after.split('\n'),
  ];
  const cuts = cutOf('This stood in or below the quotation, and was left out:', strange, author);
  return { answers, cuts: !sums && quotation ? [...cuts, NOT_COMPARED] : cuts };
}

function cutOf(heading: string, lines: string[], author: string): string[] {
  if (lines.every((line) => isFormula(line.trim(), author))) return [];
  const text = clean(lines.join('\n'));
  const shown = firstCharacters(text, MOST_CUT);
  return [`${heading}\n\n${shown}${shown === text ? '' : '…'}`];
}

const clean = (text: string) => tidy(text.replaceAll(SIGNATURE_MARK, ''));

/** The lines without ">", from one quoted line to the next. The last run is below them all. */
function ownRuns(lines: string[]): string[][] {
  const runs: string[][] = [[]];
  for (const line of lines) {
    if (!isQuoted(line)) runs.at(-1)?.push(line);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs;
}
