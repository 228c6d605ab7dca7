import { ensureBuilt, SERVER } from '../builds.js';
import { ROOT } from '../folders.js';
import { launch } from '../launch.js';
import { ensurePostgres } from '../programs/postgres.js';
import { run } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureBuilt(SERVER);
  // A seed is 12 kills and over 10,000 mutations.
  process.env.FAULT_SEEDS ||= '1-10';
  return run(['vitest', 'run', 'tests/faults', '--reporter=verbose', ...process.argv.slice(2)], {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
});
