import { join, resolve } from 'node:path';
import { adminUrlAt, clusterFolder, initialise, type Version } from './cluster-folder.ts';
import { lockDataFolder } from './cluster-lock.ts';
import { liveSockets, stopOrphan } from './cluster-orphan.ts';
import { startPostgres } from './cluster-process.ts';

export const DATABASE_NAME = 'team_task_threads';

export interface Cluster {
  /** The superuser's address, over a Unix socket. */
  adminUrl: string;
  /** Settles if PostgreSQL ends without having been told to. */
  crashed: Promise<Error>;
  stop(): Promise<void>;
}

/** The superuser's address, if a server is running this data folder's PostgreSQL. */
export async function runningCluster(dataDir: string): Promise<string | undefined> {
  const sockets = await liveSockets({ path: resolve(dataDir, 'postgres') });
  return sockets && adminUrlAt(sockets);
}

/** Starts the private PostgreSQL of a data folder, creating both, in `version`, on first use. */
export async function startCluster(
  dataDir: string,
  version?: Version,
  moreArguments: string[] = [],
): Promise<Cluster> {
  const unlock = lockDataFolder(dataDir);
  try {
    const folder = await clusterFolder(resolve(dataDir, 'postgres'), version);
    if (folder.exists) await stopOrphan(folder);
    else await initialise(folder);
    const postgres = await startPostgres(folder, join(dataDir, 'postgres.log'), moreArguments);
    return { ...postgres, stop: () => postgres.stop().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}
