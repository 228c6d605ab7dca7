import { SIGNATURE_MARK } from '@ttt/core/mail/html';
import { tidy } from '@ttt/core/mail/letter';
import { answersIn } from '../line-sums.ts';
import { findQuotation, isQuoted } from './quotation.ts';
import { withoutSignature } from './signature.ts';

export interface Answered {
  /** Our name, our addresses and the subject. */
  marks: string[];
  /** Of the mail that is answered, if it is known. */
  lineSums?: number[];
}

/** What the member wrote, above, between and below the quoted lines. */
export function replyText(text: string, { marks, lineSums = [] }: Answered): string {
  const lines = text.split('\n');
  const none = { start: lines.length, body: lines.length, unmarked: false };
  const { start, body, unmarked } = findQuotation(lines, marks) ?? none;
  const above = lines.slice(0, start);
  const below = lines.slice(body);

  const between = unmarked ? [] : ownRuns(below);
  const quoted = unmarked ? below : below.filter(isQuoted).map((line) => line.replace(/^> ?/, ''));
  const inside = answersIn(quoted.join('\n'), lineSums);

  const join = (runs: string[][]) =>
    tidy(
      [...runs.map((run) => run.join('\n')), ...inside].join('\n\n').replaceAll(SIGNATURE_MARK, ''),
    );
  // People sign above the quotation, or under their last answer.
  const last = between.findLastIndex((run) => run.some(Boolean));
  const answers = between.map((run, at) => (at === last ? withoutSignature(run) : run));
  // With nothing else, the "signature" is the reply: "Cheers!", or text typed into that field.
  return join([withoutSignature(above), ...answers]) || join([above, ...between]);
}

function ownRuns(lines: string[]): string[][] {
  const runs: string[][] = [[]];
  for (const line of lines) {
    if (!isQuoted(line)) runs.at(-1)?.push(line);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs;
}
