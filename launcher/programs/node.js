import { spawnSync } from 'node:child_process';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { SetupError } from '../setup-error.js';
import { cached, findOrGet, fromConda, fromNpm } from './install.js';
import { onPath, versionsIn } from './search.js';

/** The path of a Node that runs the server and the build tools, fetched if need be. */
export async function ensureNode() {
  const node = await findOrGet(
    () => (suits(process.version) ? process.execPath : candidates().find(runs)),
    [
      () => fromConda('Node 24', 'node-24', 'nodejs>=24.11,<25'),
      () => fromNpm('Node 24', 'node-24', 'node@24'),
    ],
  );
  if (node) return node;
  throw new SetupError('Node 24 is needed: install it from https://nodejs.org and start again.');
}

function candidates() {
  const installations = [
    ...cached('node-'),
    ...versionsIn(join(homedir(), '.nvm/versions/node')),
    ...versionsIn('/opt/homebrew/opt', 'node'),
  ];
  return [...onPath('node'), ...installations.map((folder) => join(folder, 'bin/node'))];
}

/** @param {string} node */
function runs(node) {
  return suits(spawnSync(node, ['--version'], { encoding: 'utf8' }).stdout ?? '');
}

/**
 * Expo and the bundler support only Node's long-term releases.
 * @param {string} version
 */
function suits(version) {
  const [major = 0, minor = 0] = version.slice(1).split('.').map(Number);
  return (major === 24 && minor >= 11) || major >= 26;
}
