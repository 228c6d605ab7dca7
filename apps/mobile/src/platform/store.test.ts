import { expect, test } from '@jest/globals';
import { runCase, storeContract } from '../../test/store-contract';
import { openStore } from './store';

for (const [index, { name, expected }] of storeContract.entries()) {
  test(`the SQLite store ${name}`, async () => {
    expect(await runCase(index, openStore)).toEqual(expected);
  });
}
