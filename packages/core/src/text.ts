import { z } from 'zod';
import { characterCount } from './characters.ts';

/** PostgreSQL cannot store a NUL or half a surrogate pair, and both turn up in pasted text. */
const storable = (typed: string) => typed.replaceAll('\0', '').replace(/\p{Cs}/gu, '\uFFFD');

interface Bounds {
  min: number;
  max: number;
  /** Shown when the text is too short. */
  missing?: string;
}

function boundedText(tidy: (text: string) => string, { min, max, missing }: Bounds) {
  return z
    .string(missing)
    .overwrite((typed) => tidy(storable(typed)).trim())
    .refine((text) => characterCount(text) >= min, missing)
    .refine(
      (text) => characterCount(text) <= max,
      `Use at most ${String(max).replace(/\B(?=\d{3}$)/, ',')} characters.`,
    );
}

export const oneLineText = (bounds: Bounds) =>
  boundedText((text) => text.replace(/[\s\p{Cc}]+/gu, ' '), bounds);

export const multilineText = (bounds: Bounds) =>
  boundedText((text) => text.replace(/\r\n?/g, '\n'), bounds);

export const id = z.guid();
