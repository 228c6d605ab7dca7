import type { CredentialStorage } from '@ttt/core/accounts/saved-session';

/** The web app talks to the server that served it, which is where its cookie lives. */
export const fixedServerUrl: string | undefined = location.origin;

export const chosenServerUrl: CredentialStorage = {
  read: async () => null,
  write: () => Promise.reject(new Error('The web app cannot change its server.')),
};
