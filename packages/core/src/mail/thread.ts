import { MOST_BODY_CHARACTERS } from '../messages/limits.ts';
import { characterCount, firstCharacters, shortened } from '../text.ts';
import { MOST_SUBJECT_CHARACTERS } from '../threads/limits.ts';
import { SIGNATURE_MARK } from './html.ts';
import { allFiles, tidy, type Letter, type MailFile } from './letter.ts';

const FULL_TEXT = 'Full text.txt';
const CONTINUED = `…\n\nThe whole text is attached as “${FULL_TEXT}”.`;

/** "Fwd:" and "Re:", as mail programs write them in their languages. */
const PREFIXES =
  /^(?:(?:fwd?|re|aw|wg|tr|rv|i|r|vs|vb|vl|sv|pd|odp|enc|res|antw|doorst|İLT|転送|返信|转发|回复|轉寄) ?[:：] ?)+/iu;

export interface MailMessage {
  body: string;
  files: MailFile[];
}

interface Options {
  /** In place of the letter's own, once a name has been taken out of it. */
  subject?: string;
  /** A member forwarded it, so the original sender is in the text and not in the header. */
  forwarded?: boolean;
}

/** A new thread's subject and first message. */
export function threadFrom(
  letter: Letter,
  options: Options = {},
): MailMessage & { subject: string } {
  const titles = [options.subject ?? letter.subject, letter.enclosed[0]?.subject ?? ''];
  const title = titles.map((text) => text.replace(PREFIXES, '')).find(Boolean) ?? '(no subject)';
  const subject = shortened(title, MOST_SUBJECT_CHARACTERS);
  const text = [
    subject === title ? '' : title,
    options.forwarded ? '' : heading({ ...letter, subject: '' }),
    unquoteForward(letter.text),
  ].join('\n\n');
  return { subject, ...messageFrom(letter, text) };
}

/** `text`, then the mails that the letter encloses. What is too long for a message is attached. */
export function messageFrom(letter: Letter, text: string): MailMessage {
  const parts = [text, ...letter.enclosed.map(inFull)];
  const body = tidy(parts.join('\n\n').replaceAll(SIGNATURE_MARK, ''));
  const files = allFiles(letter);
  if (characterCount(body) <= MOST_BODY_CHARACTERS) return { body, files };
  return {
    body: firstCharacters(body, MOST_BODY_CHARACTERS - CONTINUED.length) + CONTINUED,
    // The byte order mark tells editors and browsers that it is UTF-8.
    files: [{ name: FULL_TEXT, bytes: new TextEncoder().encode(`\uFEFF${body}`) }, ...files],
  };
}

const inFull = (letter: Letter): string =>
  [heading(letter), letter.text, ...letter.enclosed.map(inFull)].join('\n\n');

const heading = ({ sender, date, subject }: Letter) =>
  Object.entries({ From: sender, Date: date, Subject: subject })
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('\n');

/** Apple Mail forwards a mail as one quotation, which opens with the original's sender. */
function unquoteForward(text: string) {
  const start = text.search(/^>/m);
  if (start < 0) return text;
  const quoted = text.slice(start).replace(/^> ?/gm, '');
  const opening = quoted.split('\n', 8).filter(Boolean).slice(0, 2);
  const forwarded = opening.some((line) => /^[\p{L} ]{1,20}[:：].*@/u.test(line));
  return forwarded ? text.slice(0, start) + quoted : text;
}
