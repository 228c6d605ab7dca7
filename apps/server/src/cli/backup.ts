import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { backupFolder } from '../backup/automatic.ts';
import { createBackup } from '../backup/create.ts';
import { SECRETS } from '../backup/manifest.ts';
import { refuseHalfRestored, restoreBackup } from '../backup/restore.ts';
import { DATABASE_NAME, runningCluster, startCluster } from '../database/cluster.ts';
import { ownerRole, urlFor } from '../database/provision.ts';
import { readSettings, type Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { dataDirOf, type DataOptions } from './data-options.ts';

export async function backupCommand(folder: string | undefined, options: DataOptions) {
  const settings = localSettings(options);
  const { dataDir } = settings;
  if (!existsSync(join(dataDir, settings.databaseUrl ? SECRETS : 'postgres'))) {
    throw new StartupError(`${dataDir} holds no data: name the server's folder with --data.`);
  }
  refuseHalfRestored(dataDir);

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

function localSettings(options: DataOptions): Settings {
  const settings = readSettings({ dataDir: dataDirOf(options) });
  if (settings.supabase) {
    throw new StartupError('Supabase holds this data, so use its backups: see docs/backups.md.');
  }
  // What another user, such as root, wrote here would be closed to the server.
  const keys = statSync(join(settings.dataDir, SECRETS), { throwIfNoEntry: false });
  if (keys && keys.uid !== process.getuid?.()) {
    throw new StartupError(`Run this as the user who owns ${join(settings.dataDir, SECRETS)}.`);
  }
  return settings;
}

async function reachPrivateDatabase(dataDir: string, running: AsyncDisposableStack) {
  const adminUrl =
    (await runningCluster(dataDir)) ??
    running.adopt(await startCluster(dataDir), (cluster) => cluster.stop()).adminUrl;
  return urlFor(adminUrl, DATABASE_NAME, ownerRole);
}
