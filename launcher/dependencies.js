import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './folders.js';
import { runStep } from './run.js';

/** Installs dependencies unless npm's record of node_modules agrees with the lock file. */
export async function ensureDependencies() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const upToDate = Object.entries(packagesIn('package-lock.json')).every(([path, wanted]) => {
    if (!path.includes('node_modules/')) return true;
    const found = installed[path];
    return found ? found.version === wanted.version : wanted.optional;
  });
  if (upToDate) return;
  // The build tools are needed even where NODE_ENV says production.
  await runStep('Installing dependencies', ['npm', 'ci', '--include=dev'], { cwd: ROOT });
}

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockFile) {
  const file = join(ROOT, lockFile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}
