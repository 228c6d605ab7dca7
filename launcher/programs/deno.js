import { join } from 'node:path';
import { SetupError } from '../setup-error.js';
import { cached, findOrGet, fromConda, fromNpm } from './install.js';
import { majorVersion, onPath } from './search.js';

/** The path of a Deno for the edge function's test, fetched if need be. */
export async function ensureDeno() {
  const find = () =>
    [...onPath('deno'), ...cached('deno-2').map((folder) => join(folder, 'bin/deno'))].find(
      (deno) => majorVersion(deno) >= 2,
    );
  const deno = await findOrGet(find, [
    () => fromConda('Deno', 'deno-2', 'deno>=2,<3'),
    () => fromNpm('Deno', 'deno-2', 'deno@2'),
  ]);
  if (deno) return deno;
  throw new SetupError('Deno 2 is needed: install it from https://deno.com and start again.');
}
