import { onTestFinished } from 'vitest';
import { sql } from '../database/support.ts';

export const MIB = 1024 * 1024;

/** Changes a limit as an operator would, until the test ends. */
export async function setLimit(name, most) {
  const set = (value) => sql('update private.limits set most = $2 where name = $1', name, value);
  const [before] = await sql('select most from private.limits where name = $1', name);
  onTestFinished(() => set(before.most));
  await set(most);
}

/** How often each value occurs. */
export const tally = (values) =>
  Object.fromEntries([...Map.groupBy(values, String)].map(([key, all]) => [key, all.length]));
