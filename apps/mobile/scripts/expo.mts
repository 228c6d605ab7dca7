import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const appFolder = dirname(import.meta.dirname);

/** Runs Expo's CLI without prompts, telemetry or network. Its output shows only if it fails. */
export function expo(args: string[], cwd = appFolder) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [cli, ...args], { cwd, env, stdio: 'pipe', encoding: 'utf8' });
}

/** A new folder that Git and Metro ignore, on the same disk as `dist`. */
export function scratchFolder(): string {
  const parent = join(appFolder, '.expo');
  mkdirSync(parent, { recursive: true });
  return mkdtempSync(join(parent, 'export-'));
}
