// What every LocalStore must do. Jest runs it on SQLite, and Playwright on IndexedDB, so each case
// returns what it saw for either to compare.
import type { LocalStore } from '@ttt/core/sync/store';

type Open = (userId?: string, server?: string) => Promise<LocalStore>;

interface Case {
  name: string;
  run: (store: LocalStore, open: Open) => Promise<unknown>;
  expected: unknown;
}

const record = (key: string, value: unknown = 1, shelf = 's') => ({ key, shelf, value });
const put = (store: LocalStore, ...records: ReturnType<typeof record>[]) =>
  store.update([], () => ({ put: records }));
const keysOn = async (store: LocalStore, shelf = 's') =>
  (await store.readShelf(shelf)).map(({ key }) => key);
const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'done',
    () => 'failed',
  );

const AWKWARD = [null, false, 0.1, '', '\'"\\\n\u0000 請求書 👩‍👧 \ud83d', { list: [{}] }];

export const storeContract: Case[] = [
  {
    name: 'gives back any JSON value unchanged',
    async run(store) {
      await put(store, ...AWKWARD.map((value, index) => record(`k'"${index}`, value)));
      return (await store.readShelf('s')).map(({ value }) => JSON.stringify(value));
    },
    expected: AWKWARD.map((value) => JSON.stringify(value)),
  },
  {
    name: 'moves a key to the shelf of its last put',
    async run(store) {
      await put(store, record('a'), record('b'));
      await put(store, record('a', 2, 'first'), record('a', 3, 'last'));
      return [await keysOn(store), await keysOn(store, 'first'), await store.readShelf('last')];
    },
    expected: [['b'], [], [record('a', 3, 'last')]],
  },
  {
    name: 'shows an update only the keys that were asked for and exist',
    async run(store) {
      await put(store, record('a'), record('b'));
      let seen;
      await store.update(['a', 'missing'], (found) => {
        seen = [...found];
        return {};
      });
      return seen;
    },
    expected: [['a', record('a')]],
  },
  {
    name: 'removes prefixes literally, then keys, then puts',
    async run(store) {
      const keys = ['a_', 'a_/1', 'a_~~', 'A_/1', 'ab/1', 'b', 'c'];
      await put(store, ...keys.map((key) => record(key)));
      await store.update([], () => ({
        removePrefixes: ['a_', '%'],
        remove: ['b', 'c'],
        put: [record('a_/2'), record('c')],
      }));
      return keysOn(store);
    },
    expected: ['A_/1', 'a_/2', 'ab/1', 'c'],
  },
  {
    name: 'takes calls in the order in which they were made',
    async run(store) {
      const increment = () =>
        store.update(['n'], (found) => ({
          put: [record('n', Number(found.get('n')?.value ?? 0) + 1)],
        }));
      const calls = [increment(), increment(), store.readShelf('s'), increment()];
      return [(await Promise.all(calls))[2], await store.readShelf('s')];
    },
    expected: [[record('n', 2)], [record('n', 3)]],
  },
  {
    name: 'changes nothing in a failed update, and goes on to the next',
    async run(store) {
      await put(store, record('kept'));
      const unstorable = record('bad', { number: 1n, method() {} });
      const outcomes = await Promise.all([
        outcome(store.update([], () => ({ remove: ['kept'], put: [record('new'), unstorable] }))),
        outcome(
          store.update(['kept'], () => {
            throw new Error('undecided');
          }),
        ),
        outcome(put(store, record('later'))),
      ]);
      return [outcomes, await keysOn(store)];
    },
    expected: [
      ['failed', 'failed', 'done'],
      ['kept', 'later'],
    ],
  },
  {
    name: 'takes thousands of keys in one update',
    async run(store) {
      const keys = Array.from({ length: 5000 }, (_, index) => `row/${index}`);
      await put(store, ...keys.map((key) => record(key)));
      await store.update(keys, (found) => ({
        remove: keys.slice(1),
        put: [record('count', found.size)],
      }));
      return store.readShelf('s');
    },
    expected: [record('count', 5000), record('row/0')],
  },
  {
    name: 'keeps a write that was under way when it closed',
    async run(store, open) {
      await Promise.all([put(store, record('a')), store.close()]);
      return [await outcome(put(store, record('b'))), await keysOn(await open())];
    },
    expected: ['failed', ['a']],
  },
  {
    name: 'destroys the data of one user on one server only',
    async run(store, open) {
      const others = [await open('ben'), await open(undefined, 'http://10.0.0.5:4000')];
      await Promise.all([store, ...others].map((each, index) => put(each, record(`k${index}`))));
      await store.close();
      await store.destroy();
      return Promise.all([await open(), ...others].map((each) => keysOn(each)));
    },
    expected: [[], ['k1'], ['k2']],
  },
];

export async function runCase(
  index: number,
  openStore: (owner: { server: string; userId: string }) => Promise<LocalStore>,
) {
  const opened: LocalStore[] = [];
  const open: Open = async (userId = 'ana', server = 'https://threads.example') => {
    const store = await openStore({ server, userId: `${userId}-${index}` });
    opened.push(store);
    return store;
  };
  try {
    return await storeContract[index]?.run(await open(), open);
  } finally {
    await Promise.all(opened.map((store) => store.close()));
  }
}
