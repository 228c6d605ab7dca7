import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MEGABYTES = 256;
/** Its input ends with this process, however that dies. */
const UNMOUNT = 'read -r _; umount --lazy "$1" && rmdir "$1"';

/** A file system in memory that can be filled. Undefined unless run as root on Linux. */
export function mountSmallDisk() {
  const path = mkdtempSync(join(tmpdir(), 'ttt-disk-'));
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${MEGABYTES}m`, 'tmpfs', path]);
  if (mount.status !== 0) {
    rmdirSync(path);
    return undefined;
  }
  const keeper = spawn('/bin/sh', ['-c', UNMOUNT, 'unmount', path], { detached: true });
  const filler = join(path, 'filler');

  return {
    path,
    fill() {
      try {
        for (let count = 0; count < MEGABYTES; count++)
          appendFileSync(filler, Buffer.alloc(2 ** 20));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(filler),
    async unmount() {
      keeper.stdin.end();
      await once(keeper, 'exit');
    },
  };
}
