import { join } from 'node:path';
import { ROOT } from './folders.js';
import { runStep } from './run.js';
import { unlessFresh } from './stamps.js';

/** @typedef {{ title: string, script: string, workspace: string, inputs: string[], output: string }} Build */

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages'];

/** @type {Build} */
export const SERVER = {
  title: 'Building the server',
  script: 'build',
  workspace: '@ttt/server',
  inputs: [...SHARED_INPUTS, 'apps/server', 'launcher'],
  output: join(ROOT, 'apps/server/dist/main.mjs'),
};

/** @type {Build} */
export const WEB_APP = {
  title: 'Building the web app',
  script: 'export:web',
  workspace: '@ttt/mobile',
  inputs: [...SHARED_INPUTS, 'apps/mobile'],
  output: join(ROOT, 'apps/mobile/dist/index.html'),
};

/**
 * Runs each build whose inputs differ from those of its last success.
 * @param {...Build} builds
 */
export async function ensureBuilt(...builds) {
  // Expo writes these into the app.
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  for (const { title, script, workspace, inputs, output } of builds) {
    await unlessFresh({ name: workspace, inputs, output, variant: JSON.stringify(inlined) }, () =>
      runStep(title, ['npm', 'run', script, '--workspace', workspace], { cwd: ROOT }),
    );
  }
}
