import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseJson } from '@ttt/core/json';
import { z } from 'zod';
import { DEMO_MARK } from '../demo/folder.ts';
import { isNewerRelease, release } from '../release.ts';
import { SECRETS } from '../secrets.ts';
import { StartupError } from '../startup-error.ts';

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const DUMP = 'database.dump';
/** What a backup takes from the data folder beside the database and the files, where it exists. */
export const SMALL_FILES = [SECRETS, DEMO_MARK];

/** Every format starts with these, so that any release can tell a newer backup from a broken one. */
const header = z.object({ format: z.int(), release: z.string() });
const schema = header.extend({
  kind: z.enum(['manual', 'nightly', 'before-migration']),
  takenAt: z.iso.datetime(),
  postgres: z.int(),
  databaseOwner: z.string(),
  dumpSha256: z.string(),
  /** The size of each file, by its id. */
  files: z.record(z.guid(), z.int()),
});

export type Manifest = z.output<typeof schema>;
export type BackupKind = Manifest['kind'];

export function readManifest(backup: string): Manifest {
  const path = join(backup, MANIFEST);
  if (!existsSync(path)) {
    throw new StartupError(`${backup} is not a whole backup: it has no ${MANIFEST}.`);
  }
  const json = parseJson(readFileSync(path, 'utf8'));
  const from = header.safeParse(json).data;
  if (from && (from.format > FORMAT || isNewerRelease(from.release))) {
    throw new StartupError(
      `This backup comes from a newer release (${from.release}, and this is ${release}), so upgrade Team Task Threads to restore it.`,
    );
  }
  return schema.safeParse(json).data ?? refuseDamaged(backup, MANIFEST);
}

export function refuseDamaged(backup: string, name: string): never {
  throw new StartupError(`${join(backup, name)} is missing or damaged, so choose another backup.`);
}

export async function sha256(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}
