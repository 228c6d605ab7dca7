import { dataHome } from '@ttt/launcher/folders';
import { lockDataFolder } from '../database/cluster-lock.ts';
import { startCluster } from '../database/cluster.ts';
import { provision } from '../database/provision.ts';
import { fillDemo } from '../demo/fill.ts';
import { claimDemoFolder } from '../demo/folder.ts';
import { startServer } from '../server.ts';
import { readSettings, type Settings } from '../settings.ts';
import { stopRequest } from './stop-request.ts';
import { welcome } from './welcome.ts';

const DATABASE_NAME = 'team_task_threads';

interface Options {
  port?: string;
  data?: string;
  host?: string | true;
  demo?: true;
}

export async function serve({ port, data, host, demo }: Options): Promise<void> {
  const stopRequested = stopRequest();
  const settings = readSettings({
    port,
    host: host === true ? '0.0.0.0' : host,
    dataDir: data ?? (demo ? `${dataHome()}-demo` : undefined),
  });
  if (demo) claimDemoFolder(settings);

  await using running = new AsyncDisposableStack();
  const { databaseUrl, crashed } = await prepareDatabase(settings, running);
  if (demo) await fillDemo(settings, databaseUrl);
  const server = await startServer(settings, { databaseUrl });
  running.defer(() => server.stop());
  console.log(welcome(settings, server.url));

  const crash = await (crashed ? Promise.race([stopRequested, crashed]) : stopRequested);
  if (crash) throw crash;
}

async function prepareDatabase(settings: Settings, running: AsyncDisposableStack) {
  const { dataDir, databaseUrl, supabase } = settings;
  if (supabase) return { databaseUrl: supabase.databaseUrl };
  if (databaseUrl) {
    running.defer(lockDataFolder(dataDir));
    return { databaseUrl };
  }
  const cluster = await startCluster(dataDir);
  running.defer(() => cluster.stop());
  return {
    databaseUrl: await provision(cluster.adminUrl, DATABASE_NAME),
    crashed: cluster.crashed,
  };
}
