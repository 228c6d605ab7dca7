import { findOrGet, fromSystem, missing } from './install.js';
import { majorVersion, onPath } from './search.js';

const PACKAGES = { apt: 'chromium', brew: 'google-chrome', dnf: 'chromium' };

/** Sets CHROMIUM_PATH to a browser for the tests, installed if need be. conda-forge has none. */
export async function ensureChromium() {
  if (process.env.CHROMIUM_PATH) return;
  const find = () =>
    [
      ...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ].find((browser) => majorVersion(browser) > 0);

  const browser = await findOrGet(find, [() => fromSystem('Chromium', PACKAGES)]);
  if (!browser) throw missing('Chromium', PACKAGES);
  process.env.CHROMIUM_PATH = browser;
}
