// Gives the app Node's network in place of the phone's, with an airplane mode.
import { runInThisContext } from 'node:vm';

const node = runInThisContext('({ fetch, WebSocket, AbortController })');
let airplaneMode = false;

export function setAirplaneMode(on: boolean) {
  airplaneMode = on;
}

/** The network of some other device. */
export const otherFetch: typeof fetch = node.fetch;

const startTimer = setTimeout;

Object.assign(globalThis, {
  // Libraries leave timers behind a closed socket or a toast, which would hold up Jest's exit.
  setTimeout: (task: () => void, ms = 0, ...args: []) =>
    ms < 1000 ? startTimer(task, ms, ...args) : startTimer(task, ms, ...args).unref(),
  WebSocket: node.WebSocket,
  AbortController: node.AbortController,
  fetch: (url: unknown, init: RequestInit) =>
    airplaneMode
      ? Promise.reject(new TypeError('Network request failed'))
      : otherFetch(String(url), init),
});
