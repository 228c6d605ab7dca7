import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './folders.js';

const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|tests)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * Does the work unless it last succeeded with the same inputs. Content is compared, since a
 * checkout or a copy changes files' times.
 * @param {{ name: string, inputs: string[], output: string, variant?: string }} job
 * @param {() => Promise<unknown>} work
 */
export async function unlessFresh({ name, inputs, output, variant = '' }, work) {
  const stamp = join(ROOT, 'node_modules/.cache/launcher', name);
  const hash = createHash('sha256').update(variant);
  for (const file of inputs.flatMap(filesAt)) {
    hash.update(`\0${file}\0`).update(fs.readFileSync(join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  const done = fs.existsSync(output) && fs.existsSync(stamp);
  if (done && fs.readFileSync(stamp, 'utf8') === digest) return;

  fs.rmSync(stamp, { force: true });
  await work();
  fs.mkdirSync(dirname(stamp), { recursive: true });
  fs.writeFileSync(stamp, digest);
}

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
  if (!fs.statSync(join(ROOT, path)).isDirectory()) return [path];
  return fs
    .readdirSync(join(ROOT, path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .toSorted()
    .flatMap((name) => filesAt(join(path, name)));
}
