import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ensureDumpTools } from '@ttt/launcher/programs/postgres';
import type { Client } from 'pg';
import { withConnection } from '../database/connection.ts';
import { refuseNewerDatabase } from '../database/newer-release.ts';
import { release } from '../release.ts';
import { openCatalogue, type Catalogue } from './catalogue.ts';
import { copyDurably, flush, requireRoom } from './disk.ts';
import { describeDatabase, dumpDatabase } from './dump.ts';
import { saveFiles } from './files.ts';
import { DUMP, FORMAT, MANIFEST, sha256, SMALL_FILES } from './manifest.ts';
import type { BackupKind, Manifest } from './manifest.ts';
import { pauseRemovals, resumeRemovals } from './removal-pause.ts';

export interface BackupRequest {
  databaseUrl: string;
  dataDir: string;
  /** The backup becomes a new folder in this one. */
  into: string;
  kind: BackupKind;
  /** How many of this kind remain afterwards; by default, all. */
  keep?: number;
  signal?: AbortSignal;
}

/** Backs up the database, the files and the keys as they are at one instant, in use or not. */
export async function createBackup(request: BackupRequest) {
  const { databaseUrl, dataDir, into, kind, keep } = request;
  const catalogue = openCatalogue(into, dataDir);
  return withConnection(databaseUrl, async (client) => {
    await refuseNewerDatabase(client);
    // Backups take turns, so whatever is partial now is left from one that was cut off.
    await client.query(`
      set statement_timeout = 0;
      set idle_in_transaction_session_timeout = 0;
      select pg_advisory_lock(hashtext('team-task-threads backup'))`);
    await catalogue.clearPartial();
    await mkdir(catalogue.partial, { recursive: true, mode: 0o700 });
    try {
      const { manifest, missingFiles } = await write(client, catalogue, request);
      const path = catalogue.pathOf(kind, manifest.takenAt);
      await rename(catalogue.partial, path);
      await flush(into);
      if (keep) await catalogue.keepOnly(keep, kind, path);
      return { path, files: Object.keys(manifest.files).length, missingFiles };
    } finally {
      await catalogue.clearPartial();
    }
  });
}

async function write(client: Client, catalogue: Catalogue, request: BackupRequest) {
  const { databaseUrl, dataDir, kind, signal } = request;
  const { partial } = catalogue;
  const { postgres, owner, bytes } = await describeDatabase(client);
  const bin = await ensureDumpTools(postgres);

  await pauseRemovals(client);
  await client.query('begin isolation level repeatable read read only');
  const { rows } = await client.query<{ snapshot: string; ids: string[] }>(
    'select pg_export_snapshot() as snapshot, array(select id::text from storage.objects) as ids',
  );
  const { snapshot, ids } = rows[0]!;
  const takenAt = new Date().toISOString();
  const previous = catalogue.list()[0]?.path;
  const files = await saveFiles(ids, partial, { dataDir, previous, signal });
  await resumeRemovals(client);

  await requireRoom(partial, bytes);
  await dumpDatabase(databaseUrl, join(partial, DUMP), { bin, snapshot, signal });
  await client.query('commit');
  for (const name of SMALL_FILES.filter((file) => existsSync(join(dataDir, file)))) {
    await copyDurably(join(dataDir, name), join(partial, name));
  }

  const manifest: Manifest = {
    format: FORMAT,
    release,
    kind,
    takenAt,
    postgres,
    databaseOwner: owner,
    dumpSha256: await sha256(join(partial, DUMP)),
    files,
  };
  // Last, since it is what makes the folder a backup.
  const json = JSON.stringify(manifest, null, 2);
  await writeFile(join(partial, MANIFEST), `${json}\n`, { mode: 0o600, flush: true });
  await flush(partial);
  return { manifest, missingFiles: ids.length - Object.keys(files).length };
}
