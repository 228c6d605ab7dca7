import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Random } from '../../sync/support/random.ts';
import type { Firm } from './firm.ts';

/** Calls `midWrite`, strikes as soon as that resolves, and returns when the fault is over. */
type Fault = (firm: Firm, midWrite: () => Promise<void>, random: Random) => Promise<void>;

export const kills: Record<string, Fault> = {
  async server({ host }, midWrite) {
    await midWrite();
    await host.signal('SIGKILL');
    await host.start();
  },

  async postgres({ host }, midWrite) {
    await midWrite();
    process.kill(host.postgres.pid, 'SIGKILL');
    await host.ended;
    await host.start();
  },

  async both({ host }, midWrite) {
    await midWrite();
    process.kill(host.postgres.pid, 'SIGKILL');
    await host.signal('SIGKILL');
    await host.start();
  },

  /** PostgreSQL then drops every connection and replays its log, under a server that stays up. */
  async backend({ host }, midWrite) {
    const connection = await host.database.pool.connect();
    const { rows } = await connection.query('select pg_backend_pid() as pid');
    await midWrite();
    process.kill(rows[0].pid, 'SIGKILL');
    connection.release(true);
    await expect.poll(() => host.database.pool.query('select'), { timeout: 60_000 }).toBeTruthy();
  },
};

export const outages: Record<string, Fault> = {
  async cut({ proxy }, midWrite, random) {
    await midWrite();
    for (let cuts = 0; cuts < 5; cuts++) {
      proxy.cut();
      await sleep(random.below(100));
    }
  },

  async lostReplies({ proxy }, midWrite) {
    await midWrite();
    proxy.swallowsReplies = true;
    await sleep(500);
    proxy.swallowsReplies = false;
    proxy.cut();
  },

  async delay({ proxy }, midWrite, random) {
    await midWrite();
    proxy.delayMs = () => random.below(600);
    await sleep(1000);
    proxy.delayMs = () => 0;
  },
};
