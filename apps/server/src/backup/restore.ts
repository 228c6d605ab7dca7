import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { lockDataFolder } from '../database/cluster-lock.ts';
import { stopOrphan } from '../database/cluster-orphan.ts';
import { loadSecrets, SECRETS } from '../secrets.ts';
import { StartupError } from '../startup-error.ts';
import { copyDurably, flush } from './disk.ts';
import { checkFiles, restoreFiles } from './files.ts';
import { DUMP, readManifest, refuseDamaged, sha256, SMALL_FILES } from './manifest.ts';
import type { Manifest } from './manifest.ts';
import { checkTarget, restoreDatabase, type DatabaseTarget } from './restore-database.ts';

/** The entries of a data folder that a restore brings. */
const DATA = ['postgres', 'files', ...SMALL_FILES];

const stagingFolder = (dataDir: string) => join(dataDir, 'restoring');

export interface RestoreRequest extends DatabaseTarget {
  backup: string;
  dataDir: string;
  /** Sets aside the data that is there, rather than refusing. */
  replace?: boolean;
}

/** Builds the backup's data beside whatever is there, and moves it in only when it is whole. */
export async function restoreBackup(request: RestoreRequest) {
  const { backup, dataDir, replace } = request;
  const manifest = readManifest(backup);
  using held = new DisposableStack();
  held.defer(lockDataFolder(dataDir));
  const present = DATA.filter((name) => existsSync(join(dataDir, name)));
  if (present.length > 0 && !replace) {
    throw new StartupError(
      `${dataDir} already holds data: choose an empty folder with --data, or add --replace to set that data aside.`,
    );
  }
  await checkTarget(request, manifest);
  await checkWhole(backup, manifest);

  const staging = stagingFolder(dataDir);
  const wasCutOff = existsSync(staging);
  await stage(request, manifest, staging).catch(async (error: unknown) => {
    // It stays, to keep the server out, where something outside it may be half done.
    if (!wasCutOff && !request.databaseUrl) await rm(staging, { recursive: true, force: true });
    throw error;
  });

  const setAside = present.length > 0 ? await moveAside(dataDir, present) : undefined;
  for (const name of DATA.filter((entry) => existsSync(join(staging, entry)))) {
    await rename(join(staging, name), join(dataDir, name));
  }
  await flush(dataDir);
  await rm(staging, { recursive: true });
  return { takenAt: manifest.takenAt, setAside };
}

/** Such a folder may hold the database of one time and the files of another. */
export function refuseHalfRestored(dataDir: string): void {
  if (!existsSync(stagingFolder(dataDir))) return;
  throw new StartupError(
    `A restore into ${dataDir} has not finished: if it was cut off, run it again with --replace.`,
  );
}

async function checkWhole(backup: string, manifest: Manifest) {
  for (const name of [DUMP, SECRETS]) {
    if (!existsSync(join(backup, name))) refuseDamaged(backup, name);
  }
  if ((await sha256(join(backup, DUMP))) !== manifest.dumpSha256) refuseDamaged(backup, DUMP);
  loadSecrets(backup);
  await checkFiles(backup, manifest);
}

async function stage(request: RestoreRequest, manifest: Manifest, staging: string) {
  const { backup } = request;
  await mkdir(staging, { recursive: true, mode: 0o700 });
  await stopOrphan({ path: join(staging, 'postgres') });
  for (const name of DATA) await rm(join(staging, name), { recursive: true, force: true });

  await restoreFiles(backup, manifest, staging);
  for (const name of SMALL_FILES.filter((file) => existsSync(join(backup, file)))) {
    await copyDurably(join(backup, name), join(staging, name));
  }
  await restoreDatabase(request, join(backup, DUMP), manifest, staging);
}

async function moveAside(dataDir: string, names: string[]): Promise<string> {
  await stopOrphan({ path: join(dataDir, 'postgres') });
  const folder = join(dataDir, `replaced-${new Date().toISOString().replaceAll(':', '-')}`);
  await mkdir(folder, { mode: 0o700 });
  for (const name of names) await rename(join(dataDir, name), join(folder, name));
  return folder;
}
