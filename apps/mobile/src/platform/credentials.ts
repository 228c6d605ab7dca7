import type { CredentialStorage } from '@ttt/core/accounts/saved-session';
import type { Transport } from '@ttt/core/accounts/schemas';
import * as SecureStore from 'expo-secure-store';

export const transport: Transport = 'body';

/** Readable when a notification starts the app on a locked phone, and left out of backups. */
export function secureValue(key: string): CredentialStorage {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (value) => SecureStore.setItemAsync(key, value, options),
  };
}

export const credentialStorage = secureValue('session');
