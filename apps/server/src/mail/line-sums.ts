// Outlook marks no quoted line, and other programs let people type inside a quotation. Checksums
// of the lines that we sent tell the two apart, without keeping a copy of anyone's text.
import { crc32 } from 'node:zlib';

/** Links are left out, since mail programs rewrite them. */
const TOKENS = /(?:https?:\/\/|mailto:)[^\s>]*|([\p{L}\p{N}]+)/gu;
/** Its full stop, and its link, which some programs write twice. */
const END_OF_LAST_LINE = /^[^\s\p{L}\p{N}]*(\s*<?https?:[^\s<>]*>?){0,2}/u;
const MOST_WORDS = 6000;
const MOST_WORDS_A_LINE = 1000;

/** Ends each mail about a thread, which is enough to tell where its quotation ends. */
export const LAST_LINE = 'Unsubscribe from these mails';

const wordsOf = (text: string) =>
  text
    .matchAll(TOKENS)
    .filter((token) => token[1])
    .take(MOST_WORDS)
    .toArray();
const add = (sum: number, word: string) => crc32(`${word} `, sum);

export const lineSums = (text: string) =>
  text
    .split('\n')
    .map(wordsOf)
    .filter((words) => words.length > 0)
    .map((words) => words.reduce((sum, [word]) => add(sum, word), 0) | 0);

/** What stands before, between and after our lines, however they have been wrapped since. */
export function compareQuotation(quotation: string, sums: number[]) {
  const words = wordsOf(quotation);
  const answers: string[] = [];
  let before = quotation;
  let nextLine = 0;
  let afterOurs: number | undefined;

  for (let at = 0; at < words.length && nextLine < sums.length;) {
    // Lines come back in order, though a few may have been cut out.
    const expected = sums.slice(nextLine, nextLine + 20);
    const found = lineAt(words.slice(at, at + MOST_WORDS_A_LINE), expected);
    if (!found) {
      at++;
      continue;
    }
    if (afterOurs === undefined) before = wholeLines(quotation.slice(0, found.start));
    else answers.push(answerIn(quotation.slice(afterOurs, found.start)));
    afterOurs = found.end;
    nextLine += found.line + 1;
    at += found.words;
  }
  return {
    before,
    answers: answers.filter((answer) => wordsOf(answer).length > 0),
    after: quotation.slice(afterOurs ?? quotation.length).replace(END_OF_LAST_LINE, ''),
  };
}

/** The earliest of the expected lines with which these words begin a line. */
function lineAt(words: RegExpExecArray[], expected: number[]) {
  const [first] = words;
  if (!first) return undefined;
  const before = first.input.slice(Math.max(first.index - 20, 0), first.index);
  if (!/(^|\n)[^\p{L}\p{N}\n]*$/u.test(before)) return undefined;

  let best: { line: number; words: number; start: number; end: number } | undefined;
  let sum = 0;
  for (const [count, { 0: word, index }] of words.entries()) {
    sum = add(sum, word);
    const line = expected.indexOf(sum | 0);
    if (line < 0 || (best && line >= best.line)) continue;
    best = { line, words: count + 1, start: first.index, end: index + word.length };
    if (line === 0) break;
  }
  return best;
}

const wholeLines = (text: string) => text.slice(0, text.lastIndexOf('\n') + 1);

/** Without the end of our line before it, and the start of our line after it. */
const answerIn = (gap: string) =>
  wholeLines(gap)
    .replace(/^[^\s\p{L}\p{N}]*( ?<https?:[^\s>]*>)?/u, '')
    .trim();
