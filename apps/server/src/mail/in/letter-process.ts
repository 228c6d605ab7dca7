// Reads one mail in a process of its own, for letter.ts. A bundle of the server has it as an entry.
import { readLetter, type Letter } from '@ttt/core/mail/letter';
import { TooMuchText } from '@ttt/core/mail/limits';

/** An error loses its class on the way. */
export type Reading = { letter: Letter } | { error: unknown; pastLimit: boolean };

process.once('message', (source: Uint8Array) => {
  void readLetter(source)
    .then(
      (letter): Reading => ({ letter }),
      (error: unknown): Reading => ({ error, pastLimit: error instanceof TooMuchText }),
    )
    .then((reading) => process.send?.(reading));
});
