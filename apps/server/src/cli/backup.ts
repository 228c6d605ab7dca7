import { resolve } from 'node:path';
import { backupFolder } from '../backup/automatic.ts';
import { createBackup } from '../backup/create.ts';
import { restoreBackup } from '../backup/restore.ts';
import { StartupError } from '../startup-error.ts';
import type { DataOptions } from './data-options.ts';
import { localSettings, reachPrivateDatabase, usedSettings } from './local-data.ts';

export async function backupCommand(folder: string | undefined, options: DataOptions) {
  const settings = usedSettings(options);
  const { dataDir } = settings;
  await using running = new AsyncDisposableStack();
  const { path, missingFiles } = await createBackup({
    databaseUrl: settings.databaseUrl ?? (await reachPrivateDatabase(dataDir, running)),
    dataDir,
    into: folder === undefined ? backupFolder(settings) : resolve(folder),
    kind: 'manual',
  });
  if (missingFiles) console.error(`Stored files that the data folder lacks: ${missingFiles}.`);
  console.log(`The backup is in ${path}`);
}

interface RestoreOptions extends DataOptions {
  replace?: true;
  postgres?: string;
}

export async function restoreCommand(backup: string, options: RestoreOptions) {
  const { dataDir, databaseUrl } = localSettings(options);
  if (options.postgres !== undefined && (databaseUrl || !/^[1-9]\d$/.test(options.postgres))) {
    throw new StartupError('--postgres takes a major version, like 17, and no DATABASE_URL.');
  }
  const { takenAt, setAside } = await restoreBackup({
    backup: resolve(backup),
    dataDir,
    databaseUrl,
    replace: options.replace,
    postgres: options.postgres === undefined ? undefined : Number(options.postgres),
  });
  console.log(`${dataDir} now holds the data of ${new Date(takenAt).toUTCString()}.`);
  if (setAside)
    console.log(`What it held before is in ${setAside}: delete that when you are sure.`);
}
