import { z } from 'zod';

/** What the user said of some typed words: the id or day that they mean, or null for "only text". */
export const answers = z.record(z.string(), z.string().nullable());
export type Answers = z.output<typeof answers>;

/** Stands between the parts of a command whose words are apart in the line. */
export const GAP = ' … ';

/** An answer goes with its words, so that typing them again is a command again. */
export const stillAbout = (line: string, said: Answers): Answers =>
  Object.fromEntries(
    Object.entries(said).filter(([words]) => words.split(GAP).every((it) => line.includes(it))),
  );

/** Words that were read as a command. */
export interface Command<Option> {
  words: string;
  /** What they can mean. */
  options: Option[];
  /** Undefined while there are several options and the user has not chosen. */
  chosen: Option | undefined;
}

/** Undefined if the words mean nothing, or are only text. */
export function command<Option>(
  words: string,
  options: Option[],
  idOf: (option: Option) => string,
  said: Answers,
): Command<Option> | undefined {
  if (options.length === 0 || said[words] === null) return undefined;
  const chosen =
    options.length === 1 ? options[0] : options.find((option) => idOf(option) === said[words]);
  return { words, options, chosen };
}
