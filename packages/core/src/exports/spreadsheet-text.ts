/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TEXT = /^'*(?:[=+\-@\t\r＝＋－＠]|[\d(][\d\s.,:/%()eE+-]*$)/;

/** An apostrophe in front keeps a cell text. */
export const guardText = (text: string) => (NOT_TEXT.test(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell.startsWith("'") && NOT_TEXT.test(cell) ? cell.slice(1) : cell;
