import { ROOT } from '../folders.js';
import { launch } from '../launch.js';
import { run } from '../run.js';

await launch(async () => {
  const options = { cwd: ROOT, env: { ...process.env, WRITE_FIXTURES: '1' } };
  const code = await run(['vitest', 'run', 'tests/formats'], options);
  return code || run(['oxfmt', 'tests/formats'], options);
});
