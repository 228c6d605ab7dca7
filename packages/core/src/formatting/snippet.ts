import { plainText, type NameOf, type StoredText } from '../mentions/body.ts';
import { AFTER_MARK, BEFORE_MARK, FENCE, QUOTE } from './marks.ts';

/** More than any row or alert shows, even of a text that is all mentions. */
const MOST_READ = 2000;
const CODE = /`([^`]+)`/;
const marked = (mark: string, char: string) =>
  new RegExp(
    `(^|(?!${char})[${BEFORE_MARK}])(${mark})(?!\\s)([^${char}]*[^\\s${char}])\\2(?!${char})(?=$|[${AFTER_MARK}])`,
    'g',
  );
const [STARS, UNDERSCORES] = [marked('\\*{1,3}', '\\*'), marked('_', '_')];

/**
 * The start of a message on one line, without its formatting marks. It does without the parser,
 * which lists must not wait for, so the outer of two nested pairs of stars stays.
 */
export function snippetOf(stored: StoredText, nameOf: NameOf): string {
  const body = stored.body.slice(0, MOST_READ).split('\n').map(withoutMarks).join(' ');
  return plainText({ ...stored, body }, nameOf)
    .replace(/\s+/g, ' ')
    .trim();
}

export const withoutMarks = (line: string) =>
  line.replace(QUOTE, '').replaceAll(FENCE, '').split(CODE).map(unmarked).join('');

/** Every second piece is code. */
const unmarked = (piece: string, place: number) =>
  place % 2 ? piece : piece.replace(STARS, '$1$3').replace(UNDERSCORES, '$1$3');
