import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { readLetter, type Letter } from '@ttt/core/mail/letter';
import { TooMuchText } from '@ttt/core/mail/limits';

/** Up to here a mail is read in less time than a thread takes to start. */
const MOST_BYTES_IN_PLACE = 100_000;
/** Beside this file both in the source and in the bundle, with the same ending. */
const WORKER = new URL(`letter-worker${extname(import.meta.url)}`, import.meta.url);

/** `readLetter`, without holding up the server: the parser never pauses, and can take seconds. */
export async function readLetterAside(source: Buffer): Promise<Letter> {
  if (source.length <= MOST_BYTES_IN_PLACE) return readLetter(source);
  const [letter] = await once(new Worker(WORKER, { workerData: source }), 'message');
  if (!letter) throw new TooMuchText();
  return letter;
}
