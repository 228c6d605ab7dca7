import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, isAbsolute, join } from 'node:path';

/**
 * Every file of that name on PATH, in PATH's order.
 * @param {string} name
 */
export function onPath(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .filter((folder) => isAbsolute(folder))
    .map((folder) => join(folder, name))
    .filter((file) => existsSync(file));
}

/**
 * The entries of a folder that start with `prefix`, highest version first.
 * @param {string} folder
 * @param {string} prefix
 */
export function versionsIn(folder, prefix = '') {
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .filter((name) => name.startsWith(prefix))
    .toSorted((a, b) => b.localeCompare(a, 'en', { numeric: true }))
    .map((name) => join(folder, name));
}

/**
 * The major version that a program reports, or 0 if it does not run.
 * @param {string} program
 * @param {{ uid: number, gid: number }} [user] Run it as this user.
 */
export function majorVersion(program, user) {
  const { stdout } = spawnSync(program, ['--version'], { ...user, cwd: '/', encoding: 'utf8' });
  return Number(/\d+/.exec(stdout ?? '')?.[0] ?? 0);
}
