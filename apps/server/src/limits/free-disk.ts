import { statfs } from 'node:fs/promises';

const MIB = 1024 * 1024;

export class DiskNearlyFull extends Error {
  constructor() {
    super('The disk is nearly full, so no more files are taken.');
  }
}

export async function freeMibOf(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  return (bavail * bsize) / MIB;
}

/**
 * Passes a file's bytes on while the disk has `floorMib` free.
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
      if ((await freeMibOf(folder)) - chunk.length / MIB < floorMib) throw new DiskNearlyFull();
      unchecked = 0;
    }
    yield chunk;
  }
}
