import { serverInLink } from '@ttt/core/accounts/server-link';
import { Linking } from 'react-native';

/** Only a phone's browser can hand its server to the app. */
export const openInApp: (() => void) | undefined = undefined;

/** Reports the server in the link that started the app, and in each later one. */
export function onServerLink(listener: (serverUrl: string) => void): () => void {
  function hear(link: string | null | undefined) {
    const serverUrl = serverInLink(link ?? '');
    if (serverUrl) listener(serverUrl);
  }
  void Linking.getInitialURL().then(hear);
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
  return () => subscription.remove();
}
