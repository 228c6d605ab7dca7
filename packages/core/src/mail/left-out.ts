import { shortened } from '../characters.ts';

/** So many of this length always fit in one message. */
const MOST_NAMES = 50;
const MOST_NAME_CHARACTERS = 80;

/** Tells a thread's readers which files to ask the mail's sender for. Empty if there are none. */
export function leftOutNote(names: string[]) {
  if (names.length === 0) return '';
  const listed = names
    .slice(0, MOST_NAMES)
    .map((name) => `“${shortened(name, MOST_NAME_CHARACTERS)}”`);
  const more = names.length > MOST_NAMES ? ` and ${names.length - MOST_NAMES} more` : '';
  return `[In the mail, but could not be attached: ${listed.join(', ')}${more}]`;
}
