import { link, mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { filesFolder } from '../gateway/storage/blobs.ts';
import { copyDurably, flush, requireRoom } from './disk.ts';
import { refuseDamaged, type Manifest } from './manifest.ts';

interface Source {
  dataDir: string;
  /** The last backup in the same place. */
  previous?: string;
  signal?: AbortSignal;
}

/**
 * Stored files never change, so a backup shares each by a hard link with the last backup, or else
 * with the data folder. Only on another disk is a file copied, and then once.
 */
export async function saveFiles(ids: string[], backup: string, source: Source) {
  const folder = filesFolder(backup);
  await mkdir(folder, { mode: 0o700 });
  const files: Manifest['files'] = {};
  for (const id of ids) {
    source.signal?.throwIfAborted();
    const live = join(filesFolder(source.dataDir), id);
    const saved = join(folder, id);
    const size = await sizeOf(live);
    // A crash during a removal leaves a row without its bytes.
    if (size === undefined) continue;
    files[id] = size;

    const earlier = source.previous && join(filesFolder(source.previous), id);
    if (earlier && (await sizeOf(earlier)) === size && (await linked(earlier, saved))) continue;
    if (await linked(live, saved)) continue;
    await requireRoom(backup, size);
    await copyDurably(live, saved);
  }
  await flush(folder);
  return files;
}

export async function checkFiles(backup: string, { files }: Manifest): Promise<void> {
  for (const [id, size] of Object.entries(files)) {
    if ((await sizeOf(join(filesFolder(backup), id))) !== size)
      refuseDamaged(backup, `files/${id}`);
  }
}

export async function restoreFiles(backup: string, { files }: Manifest, dataDir: string) {
  const folder = filesFolder(dataDir);
  await mkdir(folder, { mode: 0o700 });
  for (const [id, size] of Object.entries(files)) {
    await requireRoom(dataDir, size);
    await copyDurably(join(filesFolder(backup), id), join(folder, id));
  }
  await flush(folder);
}

const linked = (from: string, to: string) =>
  link(from, to).then(
    () => true,
    () => false,
  );

const sizeOf = (file: string) =>
  stat(file).then(
    ({ size }) => size,
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      return undefined;
    },
  );
