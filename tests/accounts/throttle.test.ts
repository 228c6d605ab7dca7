import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/server.ts';
import { getCode, newAddress, otherThan, post } from './helpers.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clientAddressHeader: 'X-Forwarded-For' });
});
beforeEach(() => server.sql.query('delete from accounts.throttle'));
afterAll(() => server.stop());

const from = (client: string) => ({ 'X-Forwarded-For': client });
const office = from('192.0.2.1');
const home = from('192.0.2.2');

/** Sends them all at once, and counts the replies by status. */
async function burst(count: number, send: (i: number) => Promise<{ status: number }>) {
  const replies = await Promise.all(Array.from({ length: count }, (_, i) => send(i)));
  const tally: Record<number, number> = {};
  for (const { status } of replies) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

const guessPassword = (email: string, headers: object) =>
  post(server, 'sign-in', { email, password: 'a wrong guess' }, headers);

test('ten wrong passwords stop that client for a while, and nobody else', async () => {
  const [ana, ben] = [await server.createUser('Ana'), await server.createUser('Ben')];
  expect(await burst(14, () => guessPassword(ana.email, office))).toEqual({ 401: 10, 429: 4 });

  await server.restart();
  const refused = await post(server, 'sign-in', ana, office);
  expect(refused.body.message).toMatch(/^Too many attempts. Try again in 1\d min.$/);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(600);
  expect((await post(server, 'sign-in', ana, home)).status).toBe(200);
  expect((await post(server, 'sign-in', ben, office)).status).toBe(200);

  await server.sql.query('update accounts.throttle set expire = expire - 15 * 60000');
  expect((await post(server, 'sign-in', ana, office)).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const ana = await server.createUser('Ana');
  expect(await burst(12, () => post(server, 'sign-in', ana, office))).toEqual({ 200: 12 });
});

test('a reset lifts the lock on passwords', async () => {
  const { email } = await server.createUser('Ana');
  await burst(10, () => guessPassword(email, office));
  const reset = { email, code: await getCode(server, email), password: 'quite another phrase' };
  expect((await post(server, 'reset-password', reset, office)).status).toBe(200);
  expect((await post(server, 'sign-in', reset, office)).status).toBe(200);
});

test('guesses at codes are capped per address, from however many clients', async () => {
  const email = newAddress();
  const code = otherThan(await getCode(server, email));
  const guess = (i: number) =>
    post(server, 'sign-in-with-code', { email, code }, from(`192.0.2.${i}`));
  expect(await burst(33, guess)).toEqual({ 401: 30, 429: 3 });
});

test('a mailbox cannot be flooded', async () => {
  const email = newAddress();
  expect(await burst(12, () => post(server, 'code', { email }, office))).toEqual({
    200: 10,
    429: 2,
  });
  expect(server.mails().filter(({ to }) => to === email)).toHaveLength(10);
});

test('a whole office can ask for codes, up to the limit for one client', async () => {
  const ask = (headers: object) => post(server, 'code', { email: newAddress() }, headers);
  expect(await burst(60, () => ask(office))).toEqual({ 200: 60 });

  await server.sql.query(
    `update accounts.throttle set points = 500 where key like 'mail client %'`,
  );
  expect((await ask(from('198.51.100.7, 192.0.2.1'))).status).toBe(429);
  expect((await ask(home)).status).toBe(200);
});

test('a proxy header counts for nothing unless it is configured', async () => {
  const direct = await startTestServer();
  onTestFinished(() => direct.stop());
  const email = newAddress();
  const ask = (i: number) => post(direct, 'code', { email }, from(`192.0.2.${i}`));
  expect(await burst(11, ask)).toEqual({ 200: 10, 429: 1 });
});
