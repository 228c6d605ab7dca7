import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './folders.js';
import { runStep } from './run.js';

/** @typedef {{ title: string, script: string, workspace: string, inputs: string[], output: string }} Build */

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages'];
const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|tests)$|\.(test\.tsx?|tsbuildinfo)$/;

/** @type {Build} */
export const SERVER = {
  title: 'Building the server',
  script: 'build',
  workspace: '@ttt/server',
  inputs: [...SHARED_INPUTS, 'apps/server', 'launcher'],
  output: join(ROOT, 'apps/server/dist/main.mjs'),
};

/** @type {Build} */
export const WEB_APP = {
  title: 'Building the web app',
  script: 'export:web',
  workspace: '@ttt/mobile',
  inputs: [...SHARED_INPUTS, 'apps/mobile'],
  output: join(ROOT, 'apps/mobile/dist/index.html'),
};

/**
 * Runs each build whose inputs differ from those of its last success.
 * @param {...Build} builds
 */
export async function ensureBuilt(...builds) {
  for (const { title, script, workspace, inputs, output } of builds) {
    const stamp = join(ROOT, 'node_modules/.cache/launcher', workspace);
    const hash = contentHash(inputs);
    const built = fs.existsSync(output) && fs.existsSync(stamp);
    if (built && fs.readFileSync(stamp, 'utf8') === hash) continue;

    fs.rmSync(stamp, { force: true });
    await runStep(title, ['npm', 'run', script, '--workspace', workspace], { cwd: ROOT });
    fs.mkdirSync(dirname(stamp), { recursive: true });
    fs.writeFileSync(stamp, hash);
  }
}

/** @param {string[]} inputs */
function contentHash(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesAt)) {
    hash.update(`\0${file}\0`).update(fs.readFileSync(join(ROOT, file)));
  }
  // Expo writes these into the app.
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined)).digest('hex');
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
