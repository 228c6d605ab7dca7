import { ensureBuilt, SERVER, WEB_APP } from '../builds.js';
import { launch } from '../launch.js';

await launch(async () => {
  await ensureBuilt(SERVER, WEB_APP);
  return 0;
});
