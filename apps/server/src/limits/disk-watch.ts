import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { freeMibOf } from './free-disk.ts';
import { TooBusy } from './too-busy.ts';

const NO_CHANGES = 'The disk is nearly full, so no more changes are taken.';
const NO_STRANGERS =
  'The disk is down to its reserve, so nothing more is taken from accounts that nobody has vouched for.';

/** Working out the reserve reads sizes, so it waits for the free space or the time to move. */
const STEP = { mib: 16, ms: 60_000 };

/**
 * As the disk fills, strangers' files stop, then all that strangers add, then everyone's files, and
 * last everyone's changes. So PostgreSQL never meets a full disk. It looks once a second, until the
 * pool is closed.
 */
export async function watchDisk(pool: Pool, { dataDir, freeDiskMib }: Settings, log: Log) {
  let isLow = false;
  let reported = { freeMib: Infinity, reserveMib: 0 };
  let reportedAt = 0;
  const inReserve = () => reported.freeMib < reported.reserveMib;

  async function look() {
    const freeMib = Math.floor(await freeMibOf(dataDir));
    const was = { low: isLow, inReserve: inReserve() };
    isLow = freeMib < Math.floor(freeDiskMib / 2);
    if (isLow && !was.low) log.error(NO_CHANGES);

    const moved = Math.abs(freeMib - reported.freeMib);
    if (moved < STEP.mib && performance.now() - reportedAt < STEP.ms) return;
    const { rows } = await pool.query<{ reserve: string }>(
      'select app.report_free_disk($1, $2) as reserve',
      [freeMib, 2 * freeDiskMib],
    );
    reported = { freeMib, reserveMib: Number(rows[0]?.reserve) };
    reportedAt = performance.now();
    if (inReserve() && !was.inReserve) log.warn(reported, NO_STRANGERS);
  }

  async function keepLooking() {
    while (!pool.ending) {
      await look().catch((err: unknown) => log.debug({ err }, 'Could not report the free disk'));
      await sleep(1000, undefined, { ref: false });
    }
  }

  await look();
  void keepLooking();

  return {
    /** Refuses a change that there is no room for. With room, it asks the database nothing. */
    requireRoom: async (userId: string | undefined) => {
      if (isLow) throw new TooBusy(NO_CHANGES, 60, 'disk_full');
      if (!inReserve()) return;
      const heldBack = await pool.query(
        'select from public.users where id = $1 and app.is_held_back(email)',
        [userId],
      );
      if (heldBack.rowCount) throw new TooBusy(NO_STRANGERS, 60, 'unvouched_disk');
    },

    /** How many MiB this person's files must leave free. */
    floorFor: async (userId: string) => {
      const stranger = await pool.query('select where app.is_stranger($1)', [userId]);
      return freeDiskMib + (stranger.rowCount ? reported.reserveMib : 0);
    },
  };
}
