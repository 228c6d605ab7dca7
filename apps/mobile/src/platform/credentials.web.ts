import type { CredentialStorage } from '@ttt/core/accounts/saved-session';
import type { Transport } from '@ttt/core/accounts/schemas';

const KEY = 'session';

export const transport: Transport = 'cookie';

/** Holds only who is signed in. The token is in a cookie that no script can read. */
export const credentialStorage: CredentialStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  watch(onChange) {
    // A null key means that the whole storage was cleared.
    const listener = ({ key }: StorageEvent) => (key === KEY || key === null) && onChange();
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
