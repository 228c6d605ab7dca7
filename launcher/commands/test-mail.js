import { ensureBuilt, SERVER } from '../builds.js';
import { ROOT } from '../folders.js';
import { launch } from '../launch.js';
import { ensureDovecot } from '../programs/dovecot.js';
import { ensurePostgres } from '../programs/postgres.js';
import { run } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureDovecot();
  await ensureBuilt(SERVER);
  return run(['vitest', 'run', '--config', 'tests/mail/vitest.config.ts'], {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
});
