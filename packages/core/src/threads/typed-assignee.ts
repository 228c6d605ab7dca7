import { suggestions } from '../mentions/suggestions.ts';
import { foldLetters } from '../search/words.ts';
import type { Assignee } from './assignees.ts';

export interface TypedAssignee {
  /** The @ and the name, as typed. */
  words: string;
  /** The text without them. */
  rest: string;
  /** More than one if the words do not tell them apart. */
  people: Assignee[];
}

const LONGEST_TEXT = 500;
const AT_NAME = /(?<=^|\s)[@＠](?=[^\s@＠])/gu;
const WORD = /[^\s,:;!?]*[^\s,:;!?.]/gu;

/** The first "@name" in a subject that is a colleague's. An e-mail address is not one. */
export function readAssignee(text: string, people: Assignee[]): TypedAssignee | undefined {
  if (text.length > LONGEST_TEXT) return undefined;
  for (const { index } of text.matchAll(AT_NAME)) {
    const tail = text.slice(index + 1);
    const ends = [...tail.matchAll(WORD)].slice(0, 4).map((word) => word.index + word[0].length);
    // The longest run of whole words of a name wins; failing that, the start of one word.
    for (const end of ends.reverse()) {
      const typed = tail.slice(0, end).replace(/\s+/g, ' ');
      const whole = people.filter(({ name }) =>
        ` ${foldLetters(name)} `.includes(` ${foldLetters(typed)} `),
      );
      const found = whole.length > 0 || typed.includes(' ') ? whole : suggestions(people, typed);
      if (found.length === 0) continue;
      const rest = text.slice(0, index) + tail.slice(end).replace(/^[\s,:;]+/, '');
      return { words: text.slice(index, index + 1 + end), rest: rest.trim(), people: found };
    }
  }
  return undefined;
}
