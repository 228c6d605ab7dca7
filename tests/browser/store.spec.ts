import { fileURLToPath } from 'node:url';
import { expect, test, type BrowserContext } from '@playwright/test';
import { build } from 'rolldown';
import { storeContract } from '../../apps/mobile/test/store-contract.ts';

declare const platform: typeof import('./support/platform-entry.ts');

// Plain HTTP away from localhost, as on an office network. The test answers it; nothing is sent.
const ORIGIN = 'http://office.test/';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

let script: string;

test.beforeAll(async () => {
  const input = fileURLToPath(new URL('support/platform-entry.ts', import.meta.url));
  const bundle = await build({ input, write: false, output: { format: 'iife', name: 'platform' } });
  script = bundle.output[0].code;
});

async function openTab(context: BrowserContext) {
  const page = await context.newPage();
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(ORIGIN);
  await page.addScriptTag({ content: script });
  return page;
}

async function openTabWithStore(context: BrowserContext) {
  const page = await openTab(context);
  return page.evaluateHandle(() => platform.openStore({ server: '', userId: 'ana' }));
}

for (const [index, { name, expected }] of storeContract.entries()) {
  test(`the IndexedDB store ${name}`, async ({ context }) => {
    const page = await openTab(context);
    const seen = await page.evaluate((at) => platform.runCase(at, platform.openStore), index);
    expect(seen).toEqual(expected);
  });
}

test('two tabs never overwrite each other', async ({ context }) => {
  const tabs = [await openTabWithStore(context), await openTabWithStore(context)] as const;
  await Promise.all(
    tabs.map((tab) =>
      tab.evaluate(async (store) => {
        for (let round = 0; round < 50; round++) {
          await store.update(['n'], (found) => ({
            put: [{ key: 'n', shelf: 's', value: Number(found.get('n')?.value ?? 0) + 1 }],
          }));
        }
      }),
    ),
  );
  expect(await tabs[0].evaluate((store) => store.readShelf('s'))).toMatchObject([{ value: 100 }]);
});

test('a tab hears what another announces', async ({ context }) => {
  const [speaker, listener] = [await openTabWithStore(context), await openTabWithStore(context)];
  const heard = await listener.evaluateHandle((store) => {
    const shelves: string[] = [];
    store.onAnnounced((shelf) => shelves.push(shelf));
    return shelves;
  });
  await speaker.evaluate((store) => store.announce('outbox'));
  await expect.poll(() => heard.jsonValue()).toEqual(['outbox']);
});

test('a store is destroyed while another tab has it open, and stays so', async ({ context }) => {
  const [leaving, other] = [await openTabWithStore(context), await openTabWithStore(context)];
  await leaving.evaluate((store) => store.destroy());

  await expect(other.evaluate((store) => store.update([], () => ({})))).rejects.toThrow();
  expect(await other.evaluate(() => indexedDB.databases())).toEqual([]);
});

test('ids are distinct UUIDs on plain HTTP', async ({ context }) => {
  const page = await openTab(context);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  const ids = await page.evaluate(() => Array.from({ length: 200 }, platform.newId));
  expect(new Set(ids).size).toBe(200);
  expect(ids.filter((id) => !UUID_V4.test(id))).toEqual([]);
});
