import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** An installed package comes built and needs no dependencies. npm never packs the lock file. */
export const isCheckout = () => existsSync(join(ROOT, 'package-lock.json'));

const NAME = 'team-task-threads';
const isMac = process.platform === 'darwin';

export const isRoot = process.getuid?.() === 0;

/** Holds the programs that set-up fetched. Safe to delete. */
export function cacheFolder() {
  // Root's home is closed to the unprivileged user that runs PostgreSQL.
  if (isRoot) return join(isMac ? '/Library/Caches' : '/var/cache', NAME);
  const usual = join(homedir(), isMac ? 'Library/Caches' : '.cache');
  return join(process.env.XDG_CACHE_HOME || usual, NAME);
}

/** Holds the data folders that are used when `--data` is not given. */
export function dataHome() {
  const usual = join(homedir(), isMac ? 'Library/Application Support' : '.local/share');
  return join(process.env.XDG_DATA_HOME || usual, NAME);
}
