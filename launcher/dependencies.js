import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './folders.js';
import { runStep } from './run.js';
import { unlessFresh } from './stamps.js';

const LOCK = 'package-lock.json';
/** npm's own record of what it installed. */
const INSTALLED = 'node_modules/.package-lock.json';

export function ensureDependencies() {
  const job = { name: 'dependencies', inputs: [LOCK], output: join(ROOT, INSTALLED) };
  return unlessFresh(job, async () => {
    if (installedByHand()) return;
    // The build tools are needed even where NODE_ENV says production.
    await runStep('Installing dependencies', ['npm', 'ci', '--include=dev'], { cwd: ROOT });
  });
}

/** `npm install` changes the lock file too, and leaves nothing to do. */
function installedByHand() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(LOCK)).every(([path, wanted]) => {
    if (!path.includes('node_modules/')) return true;
    const found = installed[path];
    return found ? found.version === wanted.version : wanted.optional;
  });
}

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockFile) {
  const file = join(ROOT, lockFile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}
