import { join, resolve } from 'node:path';
import { clusterFolder, initialise } from './cluster-folder.ts';
import { lockDataFolder } from './cluster-lock.ts';
import { stopOrphan } from './cluster-orphan.ts';
import { startPostgres } from './cluster-process.ts';

export interface Cluster {
  /** The superuser's address, over a Unix socket. */
  adminUrl: string;
  /** Settles if PostgreSQL ends without having been told to. */
  crashed: Promise<Error>;
  stop(): Promise<void>;
}

/** Starts the private PostgreSQL of a data folder, creating both on first use. */
export async function startCluster(dataDir: string): Promise<Cluster> {
  const unlock = lockDataFolder(dataDir);
  try {
    const folder = await clusterFolder(resolve(dataDir, 'postgres'));
    if (folder.exists) await stopOrphan(folder);
    else await initialise(folder);
    const postgres = await startPostgres(folder, join(dataDir, 'postgres.log'));
    return { ...postgres, stop: () => postgres.stop().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}
