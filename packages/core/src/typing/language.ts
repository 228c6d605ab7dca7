// What the rules for typed lines need to know of a language. They hold no word of any.
import type { RepeatRule } from '../dates/repeats.ts';

/** What some words say about when. Days of the week count from Monday, as 1. */
export interface Meaning {
  inMinutes?: number;
  inDays?: number;
  inMonths?: number;
  weekday?: number;
  /** Which week the weekday is in, where 0 is this one. */
  week?: number;
  /** Added at the end, as in "a week on Friday". */
  weeksLater?: number;
  dayOfMonth?: number | 'last';
  month?: number;
  /** Which month the day is in, where 0 is this one. */
  monthsAhead?: number;
  year?: number;
  /** Unless `exact`, it may be before or after noon. */
  clock?: { hour: number; minute: number; exact: boolean };
  /** The usual hour of "morning" or "evening". */
  partOfDay?: number;
  repeat?: RepeatRule;
  /** It is about time, but not one that can be set. Its whole phrase is left alone. */
  unclear?: boolean;
}

export type Form =
  /** Says when even as a subject's last words: "tomorrow". */
  | 'closing'
  /** Says when whatever follows: "at 3pm". */
  | 'adverb'
  /** May describe the next word: "Monday meeting". */
  | 'noun'
  /** Is often no time at all: "sat nav", "at 5 samples". */
  | 'weak'
  /** Alone, is more often no time: "1/2". */
  | 'doubtful';

/** A part of a phrase, as "Friday", "15th" and "at 3" are. */
export interface Piece extends Meaning {
  form?: Form;
}

export interface PiecePattern {
  pattern: RegExp;
  /** `groups` are in lower case, and empty if they took no part. */
  read: (
    groups: string[],
    context: { typed: string; before: string; monthFirst: boolean },
  ) => Piece | undefined;
}

/** What the words in front of a phrase make of it. */
export type Lead =
  /** "by", "due" */
  | 'deadline'
  /** A deadline too, but often an event's: "before Monday lunch". */
  | 'before'
  /** A deadline that the sentence cannot do without: "the rent is due". */
  | 'statement'
  /** "on" */
  | 'on'
  /** May belong to the verb: "check in". */
  | 'particle'
  /** The day is what the work is about, and perhaps when it is due: "for". */
  | 'topic'
  /** No day to act on: "from", "last", "the". */
  | 'other';

export interface Language {
  pieces: PiecePattern[];
  /** Pieces that only ever go on from another, as "morning" does. */
  laterPieces: PiecePattern[];
  /** What may stand between two pieces: any, a piece and its time, or two different moments. */
  links: { plain: RegExp; toTime: RegExp; range: RegExp };
  /** Tried in order on the text before a phrase. A match is the lead's own words. */
  leads: [Lead, RegExp][];
  /** Matches text after which a day's name is not the coming one: "Black", "first". */
  qualifiers: RegExp;
  /** Matches text after which a figure is no date: "invoice". */
  numbers: RegExp;
  /** Tried on the text after a phrase or a name. */
  next: {
    /** A word that the phrase cannot be describing: "about", "and". */
    apart: RegExp;
    /** The verb that starts a task: "call". */
    task: RegExp;
    /** A word that makes the phrase what the sentence is about: "is". */
    verb: RegExp;
    /** A word that adds another to it: "and". */
    more: RegExp;
  };
  /** Matches text that is not whole without the name after it: "meet with", "ask". */
  needsName: RegExp;
}

const WORD_END = String.raw`(?=$|[\s,;]|[:!?.)\]](?![\p{L}\p{N}]))`;

/** Matches whole words, at `lastIndex`. A space stands for any run of them. */
export const piece = (words: string, read: PiecePattern['read']): PiecePattern => ({
  pattern: new RegExp(`(?:${words.replaceAll(' ', '(?:\\s+)')})${WORD_END}`, 'iuy'),
  read,
});

/** Matches text that ends in these words. */
export const endingIn = (words: string) =>
  new RegExp(`(?<=^|[\\s(,;[])(?:${words.replaceAll(' ', '\\s+')})\\s+$`, 'iu');

/** Matches text that goes on with these words. */
export const goingOnWith = (words: string) =>
  new RegExp(`^\\s+(?:${words.replaceAll(' ', '\\s+')})${WORD_END}`, 'iu');
