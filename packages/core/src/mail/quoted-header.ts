// Mail programs write the header of a quoted or forwarded mail into the text.

/** "From:" or "Gesendet:". */
export const FIELD = /^\*?[\p{L}\p{M} -]{1,25}[:：]/u;
const BLIND_COPY =
  /^\*?(bcc|cci|cco|ccn|udw|blind ?(copy|kopie?)|hemlig kopia|skjult kopi|密送|密件副本) ?[:：]/iu;

/** The copy of a mail that its sender has kept names who got it in secret. */
export function withoutBlindCopies(text: string) {
  let fields = 0;
  let blind = false;
  return text
    .split('\n')
    .filter((quoted) => {
      const line = quoted.replace(/^[> ]*/, '');
      const isField = FIELD.test(line);
      // A long list of addresses is wrapped.
      blind = isField ? fields > 1 && BLIND_COPY.test(line) : blind && line.includes('@');
      fields = line ? fields + Number(isField) : 0;
      return !blind;
    })
    .join('\n');
}
