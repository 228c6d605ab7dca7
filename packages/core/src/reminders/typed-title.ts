// The rule for a reminder's title: a day, a time and a repeat are taken wherever they stand, together.
import type { RepeatRule } from '../dates/repeats.ts';
import { command, GAP, type Answers, type Command } from '../typing/answers.ts';
import { momentOf, namesDay, namesTime } from '../typing/calendar.ts';
import type { Meaning } from '../typing/language.ts';
import { findPhrases, type Phrase, type ReadingOptions } from '../typing/phrases.ts';
import { combined } from '../typing/pieces.ts';
import { without } from '../typing/spans.ts';

export interface When {
  /** For a time or a repeat alone, the day on which it next comes. */
  day: string;
  hasDay: boolean;
  time: string | undefined;
  repeat: RepeatRule | undefined;
}

export interface TypedTitle {
  /** What will be saved. */
  title: string;
  when: Command<When> | undefined;
  /** Named, but not as a command. These do nothing until they are chosen. */
  offered: When[];
}

export function readTitle(
  line: string,
  { answers = {}, ...options }: ReadingOptions & { answers?: Answers },
): TypedTitle {
  const { now } = options;
  const phrases = findPhrases(line, options).filter(
    ({ describes, opens, lead }) => opens || lead === 'on' || describes !== 'name',
  );
  const taken = commandsAmong(phrases, now);
  const meant = whensOf(combined(taken.map(({ meaning }) => meaning)), now);
  // Two days in different places are not one that needs a question: one of them is text.
  const apart = meant.length > 1 && taken.filter(({ meaning }) => namesDay(meaning)).length > 1;
  if (taken.length === 0 || meant.length === 0 || apart) {
    const named = phrases.filter(({ form, lead }) => lead || form !== 'doubtful');
    const offered = named.flatMap(({ meaning }) => whensOf(meaning, now));
    return { title: line, when: undefined, offered };
  }

  const words = taken.map((phrase) => line.slice(spanOf(phrase).start, phrase.end)).join(GAP);
  const when = command(words, meant, ({ day }) => day, answers);
  const rest = when?.chosen ? without(line, taken.filter(canGo).map(spanOf)) : line;
  return { title: /[^\s\p{P}]/u.test(rest) ? rest : line, when, offered: [] };
}

/** A phrase that may describe its next word counts only for what no other phrase says. */
function commandsAmong(phrases: Phrase[], now: number) {
  const commands = phrases.filter(
    ({ lead, form, meaning }) =>
      lead !== 'topic' && form !== 'doubtful' && !momentOf(meaning, now).doubtful,
  );
  const plain = combined(commands.filter(canGo).map(({ meaning }) => meaning));
  return commands.filter(
    (phrase) =>
      canGo(phrase) ||
      ![namesDay, namesTime].some((names) => names(phrase.meaning) && names(plain)),
  );
}

function whensOf(meaning: Meaning, now: number): When[] {
  const { days, time } = momentOf(meaning, now);
  return days.map((day) => ({ day, hasDay: namesDay(meaning), time, repeat: meaning.repeat }));
}

/** "Monday meeting" needs its first word; "3pm dentist" does not. */
function canGo({ lead, form, opens, describes, mayCount, meaning }: Phrase) {
  if (lead === 'statement' || mayCount) return false;
  const isBareWeekday = !lead && form === 'noun' && meaning.weekday !== undefined;
  return !describes || (opens && !isBareWeekday && lead !== 'before');
}

/** The "on" of "turn it on tomorrow" is not the day's. */
function spanOf({ lead, form, leadStart, start, end }: Phrase) {
  const leadStays =
    lead === 'particle' || (lead === 'on' && (form === 'closing' || form === 'adverb'));
  return { start: leadStays ? start : leadStart, end };
}
