import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

// A link may come while nobody is signed in, so it is held for the navigator.
let waiting: Promise<string | null | undefined> = Linking.getInitialURL();
let open: ((url: string) => void) | undefined;

Linking.addEventListener('url', ({ url }) => {
  if (open) open(url);
  else waiting = Promise.resolve(url);
});

/** Where React Navigation gets its links. */
export const linkSource = {
  prefixes: [createURL('/')],
  getInitialURL: () => waiting,
  subscribe(listener: (url: string) => void) {
    open = listener;
    return () => {
      open = undefined;
    };
  },
};

/** After a sign-out, the next user starts from the Inbox. */
export function forgetLink(): void {
  waiting = Promise.resolve(null);
}
