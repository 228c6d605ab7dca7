import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clusterFolder, handOver, spawnIn } from './cluster-folder.ts';
import { readPidFile, socketPrefix } from './cluster-orphan.ts';
import { postgresArguments } from './cluster-settings.ts';
import { startCluster } from './cluster.ts';
import { withConnection } from './connection.ts';

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ttt-cluster-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function start(dataDir) {
  const cluster = await startCluster(dataDir);
  onTestFinished(() => cluster.stop());
  return { ...cluster, query: (sql) => withConnection(cluster.adminUrl, (db) => db.query(sql)) };
}

test('is durable, has no TCP port, and logs no text from failed statements', async () => {
  const dataDir = scratchFolder();
  const cluster = await start(dataDir);
  const { rows } = await cluster.query('select name, setting from pg_settings');
  expect(Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))).toMatchObject({
    fsync: 'on',
    data_checksums: 'on',
    listen_addresses: '',
    server_encoding: 'UTF8',
  });

  await expect(cluster.query(`select 'confidential'::uuid`)).rejects.toThrow('confidential');
  const violation = `create table t (v text check (false)); insert into t values ('confidential')`;
  await expect(cluster.query(violation)).rejects.toThrow('violates check');
  await cluster.stop();
  const log = readFileSync(join(dataDir, 'postgres.log'), 'utf8');
  expect(log).toContain('database system is shut down');
  expect(log).not.toContain('confidential');
});

test('stops a PostgreSQL that outlived both its server and its watchdog', async () => {
  const dataDir = scratchFolder();
  await (await start(dataDir)).stop();
  const folder = await clusterFolder(join(dataDir, 'postgres'));
  const sockets = mkdtempSync(socketPrefix(folder));
  if (folder.user) handOver(sockets, folder.user);
  const orphan = spawnIn(folder, 'postgres', 'pipe', postgresArguments(sockets));
  const ended = once(orphan, 'exit');
  onTestFinished(() => void orphan.kill('SIGINT'));
  await expect.poll(() => readPidFile(folder)?.ready).toBe(true);

  const cluster = await start(dataDir);
  expect(await ended).toEqual([0, null]);
  expect((await cluster.query('select')).rowCount).toBe(1);
});

test('starts a copy of a running folder, and leaves the original alone', async () => {
  const [originalDir, copyDir] = [scratchFolder(), scratchFolder()];
  const original = await start(originalDir);
  await original.query('create table kept ()');
  cpSync(join(originalDir, 'postgres'), join(copyDir, 'postgres'), { recursive: true });

  const copy = await start(copyDir);
  for (const cluster of [original, copy]) {
    expect((await cluster.query('select from kept')).rowCount).toBe(0);
  }
});
