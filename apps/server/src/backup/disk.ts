import { constants } from 'node:fs';
import { chmod, copyFile, open, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { StartupError } from '../startup-error.ts';

const MOST_RESERVED = 2 ** 30;

/** Leaves a tenth of the disk, up to 1 GiB, since the live database may be on it too. */
export async function requireRoom(folder: string, bytes: number): Promise<void> {
  const { bsize, bavail, blocks } = await statfs(folder);
  const lacking = bytes + Math.min((blocks * bsize) / 10, MOST_RESERVED) - bavail * bsize;
  if (lacking <= 0) return;
  throw new StartupError(
    `The disk of ${dirname(folder)} is too full: free at least ${Math.ceil(lacking / 2 ** 20)} MB more.`,
  );
}

/** An owner-only copy that survives a power cut. */
export async function copyDurably(from: string, to: string): Promise<void> {
  await copyFile(from, to, constants.COPYFILE_FICLONE);
  await chmod(to, 0o600);
  await flush(to);
}

/** For a file's content, or a folder's names. */
export async function flush(path: string): Promise<void> {
  await using handle = await open(path);
  await handle.sync();
}
