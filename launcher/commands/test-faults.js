import { ensureBuilt, SERVER } from '../builds.js';
import { launch } from '../launch.js';
import { ensurePostgres } from '../programs/postgres.js';
import { runTool } from '../run.js';

await launch(async () => {
  await ensurePostgres();
  await ensureBuilt(SERVER);
  // A seed is 12 kills and over 10,000 mutations.
  process.env.FAULT_SEEDS ||= '1-10';
  return runTool(['vitest', 'run', 'tests/faults', '--reporter=verbose', ...process.argv.slice(2)]);
});
