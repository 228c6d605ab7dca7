import { ensureBuilt, WEB_APP } from '../builds.js';
import { ROOT } from '../folders.js';
import { launch } from '../launch.js';
import { ensureChromium } from '../programs/chromium.js';
import { ensurePostgres } from '../programs/postgres.js';
import { run } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureChromium();
  await ensureBuilt(WEB_APP);
  return run(['playwright', 'test', '--config', 'tests/pictures/playwright.config.ts'], {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
});
