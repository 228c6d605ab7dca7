import { ensureBuilt, WEB_APP } from '../builds.js';
import { launch } from '../launch.js';
import { ensureChromium } from '../programs/chromium.js';
import { ensurePostgres } from '../programs/postgres.js';
import { runTool } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureChromium();
  await ensureBuilt(WEB_APP);
  return runTool(['playwright', 'test', '--config', 'tests/pictures/playwright.config.ts']);
});
