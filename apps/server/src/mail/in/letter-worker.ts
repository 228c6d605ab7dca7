// Reads one mail in a thread of its own, for letter.ts. A bundle of the server has it as an entry.
import { parentPort, workerData } from 'node:worker_threads';
import { readLetter } from '@ttt/core/mail/letter';
import { TooMuchText } from '@ttt/core/mail/limits';

const letter = await readLetter(workerData).catch((error: unknown) => {
  // An error loses its class on the way.
  if (!(error instanceof TooMuchText)) throw error;
});
parentPort?.postMessage(letter);
