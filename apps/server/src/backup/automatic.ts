import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { hasPendingChanges } from '../database/migrate.ts';
import type { Log } from '../log.ts';
import { SECRETS } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { openCatalogue } from './catalogue.ts';
import { createBackup } from './create.ts';

const KEPT_BEFORE_MIGRATIONS = 3;

export const backupFolder = ({ backupDir, dataDir }: Settings) =>
  backupDir ?? join(dataDir, 'backups');

/** Takes the night's backup unless it exists. A machine that was off then catches up. */
export async function backUpIfDue(
  settings: Settings,
  { databaseUrl, log, signal }: { databaseUrl: string; log: Log; signal?: AbortSignal },
  now = new Date(),
): Promise<void> {
  const { dataDir, backupKeep: keep, backupHour } = settings;
  if (keep === 0) return;
  const into = backupFolder(settings);
  const due = new Date(now.getFullYear(), now.getMonth(), now.getDate(), backupHour);
  if (due > now) due.setDate(due.getDate() - 1);
  const taken = openCatalogue(into, dataDir).list('nightly');
  if (taken.some(({ takenAt }) => takenAt >= due && takenAt <= now)) return;

  const made = await createBackup({ databaseUrl, dataDir, into, kind: 'nightly', keep, signal });
  log[made.missingFiles ? 'warn' : 'info'](made, 'Took the nightly backup');
}

/** Fails, so that nothing is migrated, if the backup cannot be taken. */
export async function backUpBeforeMigration(settings: Settings, databaseUrl: string, log: Log) {
  const { dataDir, backupKeep } = settings;
  if (backupKeep === 0 || !(await hasPendingChanges(databaseUrl))) return;
  try {
    if (!existsSync(join(dataDir, SECRETS))) {
      throw new StartupError(`${dataDir} is not this database's data folder: name it with --data.`);
    }
    const made = await createBackup({
      databaseUrl,
      dataDir,
      into: backupFolder(settings),
      kind: 'before-migration',
      keep: KEPT_BEFORE_MIGRATIONS,
    });
    log.info(made, 'Took a backup before migrating');
  } catch (cause) {
    if (!(cause instanceof Error)) throw cause;
    throw new StartupError(
      `The database was not migrated, since no backup could be taken first (BACKUP_KEEP=0 goes without). ${cause.message}`,
      { cause },
    );
  }
}
