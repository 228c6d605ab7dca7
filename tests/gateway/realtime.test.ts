import { once } from 'node:events';
import { createServer } from 'node:http';
import { serveRealtime } from '@ttt/server/gateway/realtime/realtime';
import { Topics } from '@ttt/server/gateway/realtime/topics';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { newCaller, newTopic, openSocket, startGateway, subscribe } from './fixtures.ts';

let server, ann, bob;
beforeAll(async () => {
  server = await startGateway();
  [ann, bob] = [await newCaller(server), await newCaller(server)];
});
afterAll(() => server?.stop());

const shout = (topic, payload, times = 1) =>
  ann.client.rpc('shout', { topic, payload, times }).throwOnError();

describe('broadcasts', () => {
  test('reach every listener of their topic, and no other', async () => {
    const [shared, own] = [await newTopic(server, ann, bob), await newTopic(server, bob)];
    const channels = [await subscribe(ann.client, shared), await subscribe(bob.client, shared)];
    const other = await subscribe(bob.client, own);
    const payload = { text: 'tab\t, line\n, "quote", 請求書 👋' };
    await shout(shared, payload);
    await shout(own, { n: 1 });
    for (const channel of channels) await expect.poll(() => channel.heard).toEqual([payload]);
    await expect.poll(() => other.heard).toEqual([{ n: 1 }]);
  });

  test('roll back with a subtransaction or a transaction, and include deferred ones', async () => {
    const topic = await newTopic(server, ann);
    const channel = await subscribe(ann.client, topic);
    await ann.client.rpc('shout_and_retract', { topic }).throwOnError();
    expect((await ann.client.rpc('shout_late', { topic, word: 'doomed' })).status).toBe(400);
    await ann.client.rpc('shout_late', { topic, word: 'kept' }).throwOnError();
    await expect.poll(() => channel.heard).toEqual([{ n: 1 }, { n: 2 }, { word: 'kept' }]);
  });

  test("from the server's own transactions arrive in order, and only on commit", async () => {
    const topic = await newTopic(server, ann);
    const channel = await subscribe(ann.client, topic);
    const many = `select shout($1, jsonb_build_object('n', n, 'pad', repeat('x', 1000)))
                  from generate_series(1, 300) n`;
    const abandoned = server.database.asUser(ann.id, async (client) => {
      await client.query(many, [topic]);
      throw new Error('Abandoned');
    });
    await expect(abandoned).rejects.toThrow('Abandoned');
    await server.database.asOwner((client) => client.query(many, [topic]));
    await shout(topic, { n: 301 });
    await expect
      .poll(() => channel.heard.map(({ n }) => n))
      .toEqual(Array.from({ length: 301 }, (_, i) => i + 1));
  });

  test('resume after the server restarts', async () => {
    const carl = await newCaller(server);
    const topic = await newTopic(server, carl);
    const channel = await subscribe(carl.client, topic);
    await server.restart();
    await expect.poll(() => channel.statuses.filter((s) => s === 'SUBSCRIBED')).toHaveLength(2);
    await shout(topic, { n: 1 });
    await expect.poll(() => channel.heard).toEqual([{ n: 1 }]);
  });
});

describe('access', () => {
  test('a join needs a policy, a good token and a private channel', async () => {
    const topic = await newTopic(server, ann);
    const reason = async (client, config?) => (await subscribe(client, topic, config)).reason;
    expect(await reason(bob.client)).toMatch(/^Unauthorized/);
    expect(await reason(server.supabase())).toMatch(/^Unauthorized/);
    expect(await reason(server.supabase({ token: `${ann.token}x` }))).toMatch(/^InvalidJWTToken/);
    expect(await reason(server.supabase(ann), { private: false })).toMatch(/^PrivateOnly/);
    expect((await server.sql.query('select from realtime.messages')).rowCount).toBe(0);
  });

  test('a new token is checked against the policies again', async () => {
    const carl = await newCaller(server);
    const topic = await newTopic(server, carl);
    const channel = await subscribe(carl.client, topic);
    await server.sql.query('delete from listeners where topic = $1', [topic]);
    carl.token = await server.tokenFor(carl.id, 600);
    await carl.client.realtime.setAuth();
    await expect.poll(() => channel.statuses).toEqual(['SUBSCRIBED', 'CLOSED']);
  });

  test('a channel closes when its token expires, unless the token was renewed', async () => {
    const renewed = await newCaller(server, 3);
    const lapsed = await newCaller(server, 4);
    const topic = await newTopic(server, renewed, lapsed);
    const kept = await subscribe(renewed.client, topic);
    renewed.token = await server.tokenFor(renewed.id);
    await renewed.client.realtime.setAuth();
    const closed = await subscribe(lapsed.client, topic);

    await expect.poll(() => closed.statuses).toEqual(['SUBSCRIBED', 'CLOSED']);
    await shout(topic, { n: 1 });
    await expect.poll(() => kept.heard).toEqual([{ n: 1 }]);
    expect(kept.statuses).toEqual(['SUBSCRIBED']);
  });

  test('clients only listen, and hear nothing after leaving', async () => {
    const topic = await newTopic(server, ann, bob);
    const channel = await subscribe(ann.client, topic);
    const raw = await openSocket(server.url);
    await raw.join(topic, bob.token);
    const forged = { type: 'broadcast', event: 'news', payload: { forged: true } };
    expect((await raw.ask(`realtime:${topic}`, 'broadcast', forged)).status).toBe('error');
    expect((await raw.ask(`realtime:${topic}`, 'phx_leave')).status).toBe('ok');

    await shout(topic, { n: 1 });
    await expect.poll(() => channel.heard).toEqual([{ n: 1 }]);
    expect((await raw.ask('phoenix', 'heartbeat')).status).toBe('ok');
    expect(raw.broadcasts).toEqual([]);
  });
});

describe('limits', () => {
  test('a socket has at most 100 channels', async () => {
    const raw = await openSocket(server.url);
    const topics = await Promise.all(Array.from({ length: 101 }, () => newTopic(server, ann)));
    const replies = await Promise.all(topics.map((topic) => raw.join(topic, ann.token)));
    expect(replies.filter(({ status }) => status === 'ok')).toHaveLength(100);
    expect(replies.at(-1).response.reason).toMatch(/Too many channels/);
  });

  test.each([
    ['an oversized', 1009, 'x'.repeat(16 * 1024 + 1)],
    ['a malformed', 1007, '{"topic":1}'],
  ])('%s frame closes the socket with %i', async (_, code, frame) => {
    const raw = await openSocket(server.url);
    raw.socket.send(frame);
    expect(await raw.closed).toBe(code);
  });

  test('a socket that stops reading is dropped, and others miss nothing', async () => {
    const topic = await newTopic(server, ann);
    const [stalled, healthy] = [await openSocket(server.url), await openSocket(server.url)];
    await Promise.all([stalled.join(topic, ann.token), healthy.join(topic, ann.token)]);
    stalled.socket.pause();
    for (let i = 0; i < 24; i++) await shout(topic, 'x'.repeat(100_000), 10);

    await expect.poll(() => healthy.broadcasts.length).toBe(240);
    stalled.socket.resume();
    expect(await stalled.closed).toBe(1006);
    expect(stalled.broadcasts.length).toBeLessThan(240);
  });

  test('a silent socket or one in no channel is dropped, but not a listener that answers pings', async () => {
    const http = createServer().listen(0, '127.0.0.1');
    await once(http, 'listening');
    const authorize = async () => ({ until: Infinity });
    serveRealtime(http, { topics: new Topics(), authorize, admit: () => true }, 500);
    onTestFinished(() => void http.close());
    const url = `http://127.0.0.1:${http.address().port}`;

    const listener = await openSocket(url);
    await listener.join('room', null);
    const deaf = await openSocket(url, { autoPong: false });
    await deaf.join('room', null);
    const idle = await openSocket(url);
    const beats = setInterval(() => void idle.ask('phoenix', 'heartbeat'), 100);
    onTestFinished(() => clearInterval(beats));

    expect([await deaf.closed, await idle.closed]).toEqual([1006, 1006]);
    expect((await listener.ask('phoenix', 'heartbeat')).status).toBe('ok');
  });
});
