import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { supabaseTransport } from './supabase-transport.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

/** Pulls over a link that passes one character of `text` in ten seconds, and may then go dead. */
async function pullSlowly(text, { ends }) {
  const characters = text.split('');
  vi.stubGlobal('fetch', async (_url, { signal }) => {
    const body = new ReadableStream({
      start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
      async pull(stream) {
        await new Promise((resolve) => setTimeout(resolve, 10_000));
        if (characters.length > 0) stream.enqueue(new TextEncoder().encode(characters.shift()));
        else if (ends) stream.close();
      },
    });
    return new Response(body);
  });
  const outcome = supabaseTransport({
    config: async () => ({ supabaseUrl: 'http://127.0.0.1', supabaseKey: 'key' }),
    accessToken: async () => 'token',
    invalidate() {},
  })
    .call('pull', { stream: 'stream', since: 0 })
    .catch(({ kind }) => kind);
  await vi.advanceTimersByTimeAsync(600_000);
  return outcome;
}

test('a page may take minutes, as long as it keeps coming', async () => {
  expect(await pullSlowly('{"rows":[1,2,3]}', { ends: true })).toEqual({ rows: [1, 2, 3] });
});

test('a page that stops halfway fails, so that it is asked for again', async () => {
  expect(await pullSlowly('{"rows":[1,', { ends: false })).toBe('unreachable');
});
