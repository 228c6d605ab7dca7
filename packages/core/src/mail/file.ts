import { readLetter } from './letter.ts';
import { threadFrom } from './thread.ts';

/** From an .eml file. Undefined if it has neither a sender nor a subject, and so is no mail. */
export async function threadFromFile(raw: ArrayBuffer) {
  const letter = await readLetter(new Uint8Array(raw)).catch(() => undefined);
  return letter?.sender || letter?.subject ? threadFrom(letter) : undefined;
}
