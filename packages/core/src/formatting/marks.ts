// Where * and _ are formatting. Stricter than CommonMark, which would take them out of 2*3*4.

/** Scripts that put no space between a word and what follows it. */
const UNSPACED = '\\u0E00-\\u0EFF\\u3000-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uFF00-\\uFFEF';

/** What may come before an opening mark, and after a closing one, as the insides of `[]`. */
export const BEFORE_MARK = `\\s(["'“‘„«¿¡—*_${UNSPACED}`;
export const AFTER_MARK = `\\s)\\]"'”’“».,;:!?…—،؟*_${UNSPACED}`;

export const FENCE = '```';
export const QUOTE = /^>(?: |$)/;
export const ITEM = /^( *)([-*•]|\d{1,3}[.)]) +(?=\S)/;
