import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server on real PostgreSQL, with one user who has no workspace. */
export async function startServer() {
  const child = fork(join(__dirname, 'server-process.mts'), { execArgv: [] });
  const exited = once(child, 'exit');
  const [{ url, user }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The test server did not start.'))),
  ]);
  return {
    url,
    user,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
