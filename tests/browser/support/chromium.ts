import { onPath } from '../../../launcher/programs/search.js';

/** The machine's own Chromium, kept from calling home. */
export function chromiumOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? onPath('chromium')[0];
  if (!executablePath) throw new Error('Chromium is not on PATH: set CHROMIUM_PATH.');
  return {
    executablePath,
    // Without a UTF-8 locale, it saves a file whose name is not ASCII as "download".
    env: { ...process.env, LANG: 'C.UTF-8' },
    args: ['--disable-background-networking', '--disable-component-update', '--no-pings'],
  };
}
