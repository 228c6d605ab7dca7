import { z } from 'zod';
import { email, tidyPasted } from '../accounts/schemas.ts';
import { MOST_INVITES } from './mutations.ts';

const MOST_CHARACTERS = 20_000;

/**
 * Addresses as people paste them: from a To line with names, from a spreadsheet's column, or typed
 * with commas, semicolons or spaces. Mail programs copy names unquoted ("Doe, Jane <...>"), which no
 * standard parser takes, so this drops what is a name and requires the rest to be addresses.
 */
export const addressList = z
  .string()
  .max(MOST_CHARACTERS, `Invite at most ${MOST_INVITES} people at a time.`)
  .transform((pasted, context) => {
    const addresses = new Set<string>();
    for (const word of wordsWithoutNames(tidyPasted(pasted))) {
      const address = email.safeParse(word);
      if (!address.success) {
        context.addIssue(`“${word}” is not an e-mail address.`);
        return z.NEVER;
      }
      addresses.add(address.data);
    }
    return [...addresses];
  })
  .pipe(
    z
      .array(z.string())
      .min(1, 'Enter at least one e-mail address.')
      .max(MOST_INVITES, `Invite at most ${MOST_INVITES} people at a time.`),
  );

function wordsWithoutNames(text: string): string[] {
  // A quoted name may hold anything, even an address.
  const unquoted = text.replace(/"[^"\n]{0,200}"\s{0,9}</g, '<');
  return unquoted.split(/[;\n]/).flatMap((entry) => {
    const words = entry.split(/[\s,]+|(?=<)/).filter(Boolean);
    const isAddress = (word: string) => word.includes('@');
    const hasAddress = words.some(isAddress);
    // In "ana@firm.example, ben" the second word is a mistake, not a name.
    const namesFirst = words.some((word) => word.startsWith('<')) || entry.includes('\t');
    return words
      .filter((word) => isAddress(word) || !(hasAddress && namesFirst))
      .map((word) => word.replace(/^["'(<]|["')>.]{1,3}$/g, ''));
  });
}
