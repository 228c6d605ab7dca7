import { SIGNATURE_MARK } from '@ttt/core/mail/html';
import EmailReplyParser from 'email-reply-parser';

const MOST_LINES = 12;
const MOST_LINE = 100;
const POSTSCRIPT = /^p\.? ?s\b/i;
/** The reply parser knows English and French ones. */
const FAREWELL =
  /^((mit )?(freundlichen?|besten?|vielen?) gr(ü|ue)(ß|ss)en?|met vriendelijke groet(en)?|med v[eä]nlig (hilsen|hälsning)|(un )?saludos?( cordiales)?|cordiali saluti|atenciosamente|pozdrawiam),?$/iu;

const isMark = (line: string) => line === SIGNATURE_MARK || line === '--';
const isSentence = (line: string) => /[.?!]$/.test(line) && line.split(' ').length > 3;

/** Keeps a postscript, which people write below their name. */
export function withoutSignature(lines: string[]): string[] {
  const marked = lines.findIndex(isMark);
  const text = marked < 0 ? lines : lines.slice(0, marked);
  const signature = lines.slice(signOff(text));
  const postscript = signature.findIndex((line) => POSTSCRIPT.test(line));
  const rest = postscript < 0 ? [] : signature.slice(postscript);
  return [
    ...lines.slice(0, lines.length - signature.length),
    ...rest.slice(0, rest.concat('').indexOf('')),
  ];
}

/**
 * Where "Best regards" or "Sent from my iPhone" starts. The parser's patterns are slow on long
 * text and take "Sent from the depot today." for a signature, so it sees only the short lines after the last sentence.
 */
function signOff(lines: string[]): number {
  const lastProse = lines.findLastIndex(
    (line) => !POSTSCRIPT.test(line) && (line.length > MOST_LINE || isSentence(line)),
  );
  const start = Math.max(lastProse + 1, lines.length - MOST_LINES);
  const found = lines
    .slice(start)
    .findIndex((line) => FAREWELL.test(line) || (/\p{L}/u.test(line) && opensSignature(line)));
  return found < 0 ? lines.length : start + found;
}

const opensSignature = (line: string) =>
  new EmailReplyParser()
    .read(`Text\n${line.slice(0, MOST_LINE)}`)
    .getFragments()
    .some((fragment) => fragment.isSignature());
