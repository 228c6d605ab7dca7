import { serverLink } from '@ttt/core/accounts/server-link';

export const openInApp: (() => void) | undefined = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? () => location.assign(serverLink(location.origin))
  : undefined;

/** The web app cannot change its server. */
export function onServerLink(_listener: (serverUrl: string) => void): () => void {
  return () => {};
}
