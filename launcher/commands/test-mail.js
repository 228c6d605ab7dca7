import { ensureBuilt, SERVER } from '../builds.js';
import { launch } from '../launch.js';
import { ensureDovecot } from '../programs/dovecot.js';
import { ensurePostgres } from '../programs/postgres.js';
import { runTool } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureDovecot();
  await ensureBuilt(SERVER);
  return runTool(['vitest', 'run', '--config', 'tests/mail/vitest.config.ts']);
});
