import { serverAddress } from './server-address.ts';

const CONNECT = /^teamtaskthreads:\/\/\/?connect\/?\?(?:.*&)?server=([^&#]+)/i;

/** The link that offers a server to the installed app. */
export const serverLink = (serverUrl: string) =>
  `teamtaskthreads://connect?server=${encodeURIComponent(serverUrl)}`;

/** The server that a link offers, if any. Anyone can write such a link, so ask before using it. */
export function serverInLink(link: string): string | undefined {
  const encoded = CONNECT.exec(link)?.[1];
  try {
    return encoded && serverAddress.parse(decodeURIComponent(encoded));
  } catch {
    return undefined;
  }
}
