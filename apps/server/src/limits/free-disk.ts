import { statfsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import type { Log } from '../log.ts';
import { TooBusy } from './too-busy.ts';

const MIB = 1024 * 1024;
const NO_CHANGES = 'The disk is nearly full, so no more changes are taken.';

export class DiskNearlyFull extends Error {
  constructor() {
    super('The disk is nearly full, so no more files are taken.');
  }
}

/**
 * Passes a file's bytes on while the disk has `floorMib` free, which is kept for the database.
 * It looks again after each MiB, since other uploads are being written too.
 */
export async function* whileDiskHasRoom(
  body: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  folder: string,
  floorMib: number,
) {
  let unchecked = MIB;
  for await (const chunk of body) {
    unchecked += chunk.length;
    if (unchecked >= MIB) {
      const { bavail, bsize } = await statfs(folder);
      if (bavail * bsize - chunk.length < floorMib * MIB) throw new DiskNearlyFull();
      unchecked = 0;
    }
    yield chunk;
  }
}

/**
 * Gives a check that refuses changes below half the floor for files. So text goes on long after
 * files have stopped, and PostgreSQL still never meets a full disk. It looks once a second at most.
 */
export function limitChangesToDisk(folder: string, floorMib: number, log: Log) {
  let lookedAt = -Infinity;
  let isLow = false;
  return () => {
    if (performance.now() - lookedAt > 1000) {
      lookedAt = performance.now();
      const { bavail, bsize } = statfsSync(folder);
      const wasLow = isLow;
      isLow = bavail * bsize < Math.floor(floorMib / 2) * MIB;
      if (isLow && !wasLow) log.error(NO_CHANGES);
    }
    if (isLow) throw new TooBusy(NO_CHANGES, 60);
  };
}
