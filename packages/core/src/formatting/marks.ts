// Where * and _ are formatting. Stricter than CommonMark, which would take them out of 2*3*4.

/** Scripts that put no space between a word and what follows it. */
const UNSPACED = '\\u0E00-\\u0EFF\\u3000-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uFF00-\\uFFEF';

/** What may come before an opening mark, and after a closing one. */
const BEFORE_MARK = new RegExp(`[\\s(["'“‘„«¿¡—*_${UNSPACED}]`);
const AFTER_MARK = new RegExp(`[\\s)\\]"'”’“».,;:!?…—،؟*_${UNSPACED}]`);

/** What the run of stars or underscores at this place in a line can do. */
export function markAt(line: string, start: number, length: number) {
  const [before = ' ', after = ' '] = [line[start - 1], line[start + length]];
  // Two underscores are a blank to fill in, or __init__.py.
  const isMark = length <= (line[start] === '_' ? 1 : 3);
  return {
    opens: isMark && BEFORE_MARK.test(before) && /\S/.test(after),
    closes: isMark && AFTER_MARK.test(after) && /\S/.test(before),
  };
}

export const FENCE = '```';
export const QUOTE = /^>(?: |$)/;
export const ITEM = /^( *)([-*•]|\d{1,3}[.)]) +(?=\S)/;
