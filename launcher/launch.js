import { delimiter, dirname, join } from 'node:path';
import { ensureDependencies } from './dependencies.js';
import { isCheckout, ROOT } from './folders.js';
import { ensureNode } from './programs/node.js';
import { SetupError } from './setup-error.js';

const NO_TELEMETRY = { DO_NOT_TRACK: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/**
 * Runs a command of the launcher with dependencies installed, and with the right Node and the
 * project's tools first on PATH. The command gives the exit code.
 * @param {() => Promise<number>} command
 */
export async function launch(command) {
  try {
    if (process.platform === 'win32') throw new SetupError('On Windows, run this inside WSL.');
    const path = [dirname(await ensureNode()), join(ROOT, 'node_modules/.bin'), process.env.PATH];
    Object.assign(process.env, NO_TELEMETRY, { PATH: path.join(delimiter) });
    if (isCheckout()) await ensureDependencies();
    process.exitCode = await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
