import { createHash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { loadSecrets } from '../secrets.ts';
import type { BackupKind } from './manifest.ts';

const NAME = /^(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([a-z-]+)-([0-9a-f]{8})$/;

export type Catalogue = ReturnType<typeof openCatalogue>;

/**
 * One installation's backups in a folder. Their names end in a mark of its keys, so two
 * installations that share the folder never remove each other's.
 */
export function openCatalogue(folder: string, dataDir: string) {
  const mark = createHash('sha256').update(loadSecrets(dataDir).jwt).digest('hex').slice(0, 8);
  /** Where a backup lies while it is being written or removed. */
  const partial = join(folder, `.partial-${mark}`);
  const clearPartial = () => rm(partial, { recursive: true, force: true });

  /** Newest first. */
  function list(wanted?: BackupKind) {
    const names = existsSync(folder) ? readdirSync(folder).toSorted().toReversed() : [];
    return names.flatMap((name) => {
      const [, day, hour, minute, second, kind, itsMark] = NAME.exec(name) ?? [];
      if (itsMark !== mark || (wanted && kind !== wanted)) return [];
      return { path: join(folder, name), takenAt: new Date(`${day}T${hour}:${minute}:${second}`) };
    });
  }

  return {
    partial,
    clearPartial,
    list,
    pathOf: (kind: BackupKind, takenAt: string) =>
      join(folder, `${takenAt.replaceAll(':', '-')}-${kind}-${mark}`),

    /** Spares `latest` even if a clock that was wrong has dated others after it. */
    async keepOnly(count: number, kind: BackupKind, latest: string) {
      const others = list(kind).filter(({ path }) => path !== latest);
      for (const { path } of others.slice(count - 1)) {
        await rename(path, partial);
        await clearPartial();
      }
    },
  };
}
