// Tells what part each run of words about time plays in its line.
import { namesDay } from './calendar.ts';
import { english } from './english.ts';
import type { Form, Language, Lead, Meaning } from './language.ts';
import { combined, findRuns, type FoundPiece } from './pieces.ts';
import { endsLine, startsLine, type Span } from './spans.ts';

export interface Phrase extends Span {
  meaning: Meaning;
  /** That of its only piece. Undefined if it has several. */
  form: Form | undefined;
  lead: Lead | undefined;
  /** Where the lead's words start, or else its own. */
  leadStart: number;
  /** With its lead, it starts the line. */
  opens: boolean;
  closes: boolean;
  /** The word after it, if the phrase may be describing that: "Monday meeting", "Sunday Times". */
  describes: 'word' | 'name' | undefined;
  /** Its last figure may be counting the word after it: "tomorrow at 5 shops". */
  mayCount: boolean;
}

export interface ReadingOptions {
  now: number;
  /** Text in the line that the user did not just type. It is never read. */
  given?: string;
  /** Decides whether 3/2 is in February. The device's, by default. */
  locale?: string;
  language?: Language;
}

export const LONGEST_LINE = 500;

/** The phrases that may say when to act. */
export function findPhrases(line: string, options: ReadingOptions): Phrase[] {
  const { given = '', locale, language = english } = options;
  if (line.length > LONGEST_LINE) return [];
  const dialect = { language, monthFirst: isMonthFirst(locale) };
  const intact = line.includes(given);
  const text = intact ? line.replace(given, 'x'.repeat(given.length)) : line;

  // Once the given text has been edited, only its words tell it from what was typed.
  const wordsIn = (source: string, run: Span[]) =>
    run.map(({ start, end }) => source.slice(start, end));
  const givenWords = intact ? [] : wordsIn(given, findRuns(given, dialect).flat());

  return findRuns(text, dialect)
    .filter((run) => !wordsIn(text, run).some((words) => givenWords.includes(words)))
    .flatMap((run) => split(run, text, language))
    .flatMap((run) => phraseOf(run, text, language) ?? []);
}

function phraseOf(run: FoundPiece[], text: string, language: Language): Phrase | undefined {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return undefined;
  const [before, after] = [text.slice(0, first.start), text.slice(last.end)];
  const { lead, leadStart } = leadIn(before, language);
  const isFigure = /^\d/.test(text.slice(first.start)) && !first.clock;
  if (lead === 'other' || language.next.verb.test(after)) return undefined;
  if (!isAdverb(first) && language.qualifiers.test(before)) return undefined;
  if (isFigure && language.numbers.test(before)) return undefined;

  const opens = startsLine(text, leadStart);
  const standsApart =
    !/^\s+[\p{L}\p{N}]/u.test(after) ||
    language.next.apart.test(after) ||
    (opens && language.next.task.test(after));
  const mayCount = !standsApart && (last.form === 'weak' || last.form === 'doubtful');
  if (mayCount && run.length === 1) return undefined;
  // A figure that was not understood may be a part of the phrase.
  const unfinished = /^\s+\(?\d/.test(after);

  return {
    start: first.start,
    end: last.end,
    meaning: combined(unfinished ? [...run, { unclear: true }] : run),
    form: run.length === 1 ? (first.form ?? 'noun') : undefined,
    lead,
    leadStart,
    opens,
    closes: endsLine(text, last.end),
    describes:
      standsApart || isAdverb(last) ? undefined : /^\s+\p{Lu}/u.test(after) ? 'name' : 'word',
    mayCount,
  };
}

const isAdverb = ({ form }: FoundPiece) => form === 'adverb' || form === 'closing';

/** "For Friday tomorrow" is what the work is about, and then when to do it. */
function split(run: FoundPiece[], text: string, language: Language) {
  const [first, second] = run;
  if (!first || second?.form !== 'closing' || second.unclear) return [run];
  const { lead } = leadIn(text.slice(0, first.start), language);
  const isTopic = (lead === 'topic' || lead === 'other') && namesDay(combined([first]));
  return isTopic && !first.weeksLater ? [[first], run.slice(1)] : [run];
}

function leadIn(before: string, { leads }: Language) {
  for (const [lead, pattern] of leads) {
    const match = pattern.exec(before);
    if (match) return { lead, leadStart: match.index };
  }
  return { lead: undefined, leadStart: before.length };
}

function isMonthFirst(locale: string | undefined) {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22');
}
