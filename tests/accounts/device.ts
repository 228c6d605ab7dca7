import type { Clock } from '@ttt/core/clock';
import type { Transport } from '@ttt/core/accounts/schemas';
import { createSession } from '@ttt/core/accounts/session';
import { onTestFinished, vi } from 'vitest';

type Send = () => Promise<Response>;

/** A phone or a browser: its storage, cookie, clock and network. Each `open` is a start or a tab. */
export function createDevice(serverUrl: string, transport: Transport) {
  const watchers = new Set<() => void>();
  const device = {
    stored: null as string | null,
    cookie: '',
    online: true,
    /** Stands between the device and the server. */
    network: (send: Send, _signal?: AbortSignal | null) => send(),
    paths: [] as string[],
    refreshes: () => device.paths.filter((path) => path === '/auth/refresh').length,
    clock: createClock(),
    /** Delivers the browser's storage event to every tab. */
    tellTabs: () => watchers.forEach((watcher) => watcher()),
    open,
  };

  async function deviceFetch(url: string, init: RequestInit) {
    if (!device.online) throw new TypeError('Network request failed');
    device.paths.push(new URL(url).pathname);
    return device.network(async () => {
      const headers = new Headers(init.headers);
      headers.set('cookie', device.cookie);
      const response = await fetch(url, { ...init, headers });
      device.cookie = response.headers.getSetCookie()[0]?.split(';')[0] ?? device.cookie;
      return response;
    }, init.signal);
  }

  async function open(url = serverUrl) {
    const session = createSession({
      serverUrl: url,
      transport,
      fetch: deviceFetch,
      clock: device.clock,
      storage: {
        read: async () => device.stored,
        write: async (value) => void (device.stored = value),
        watch(watcher) {
          watchers.add(watcher);
          return () => watchers.delete(watcher);
        },
      },
    });
    onTestFinished(session.close);
    await vi.waitUntil(() => session.getState().status !== 'restoring', { interval: 1 });
    return session;
  }

  return device;
}

function createClock() {
  // Years behind the server's.
  let now = Date.UTC(2001, 0, 1);
  const timers = new Set<{ left: number; task: () => void }>();
  const clock: Clock = {
    now: () => now,
    after(left, task) {
      const timer = { left, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  return {
    ...clock,
    /** Moves the time while timers stand still, as in sleep or when the user sets the clock. */
    jump: (ms: number) => void (now += ms),
    run(ms: number) {
      now += ms;
      for (const timer of Array.from(timers)) {
        timer.left -= ms;
        if (timer.left <= 0 && timers.delete(timer)) timer.task();
      }
    },
  };
}
