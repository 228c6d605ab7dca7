import { z } from 'zod';
import { parseJson } from './api.ts';

/** One private value on the device. */
export interface CredentialStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  /** Reports writes by other tabs. Returns a function that stops listening. */
  watch?(onChange: () => void): () => void;
}

// In a browser the token is in a cookie that scripts cannot read, so it is absent here.
const token = z.object({ refreshToken: z.string().optional() });
const account = token.extend({ userId: z.string(), email: z.string() });
const savedSession = z.object({
  serverUrl: z.string(),
  account: account.nullable(),
  /** Sessions that were signed out on this device, which the server has yet to hear of. */
  toEnd: z.array(token),
});

export type Account = z.output<typeof account>;
export type SavedSession = z.output<typeof savedSession>;

export function openSavedSession(storage: CredentialStorage, serverUrl: string) {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function load(): Promise<SavedSession> {
    const saved = savedSession.safeParse(parseJson((await storage.read()) ?? '')).data;
    // One server's tokens are never sent to another.
    return saved?.serverUrl === serverUrl ? saved : { serverUrl, account: null, toEnd: [] };
  }

  return {
    read: () => lastUpdate.then(load),

    /** Updates run in turn, each on what is stored now, since another tab may have written. */
    update(change: (saved: SavedSession) => Partial<SavedSession>): Promise<void> {
      const update = lastUpdate.then(load).then((saved) => {
        return storage.write(JSON.stringify({ ...saved, ...change(saved) }));
      });
      lastUpdate = update.catch(() => {});
      return update;
    },
  };
}

export type SavedSessionStore = ReturnType<typeof openSavedSession>;
