import type { Call, Database } from '../database/database.ts';

const MOST_CALLS = 32;

interface Waiting extends PromiseWithResolvers<string | null> {
  call: Call;
}

/**
 * Pushes to one stream would only queue for its lock, each paying for its own commit and its own
 * broadcast. So those that arrive while one is running share the next transaction. A push that
 * finds nobody ahead of it waits for nothing.
 */
export function groupCommit(database: Database) {
  const lines = new Map<string, Waiting[]>();

  async function serve(stream: string, line: Waiting[]) {
    while (line.length > 0) {
      const group = line.splice(0, MOST_CALLS);
      try {
        const results = await database.callTogether(group.map(({ call }) => call));
        group.forEach(({ resolve }, index) => resolve(results[index] ?? null));
      } catch (error) {
        if (group.length === 1) group[0]?.reject(error);
        // One caller's error must not become another's, and a push is safe to repeat.
        else await Promise.all(group.map(callAlone));
      }
    }
    lines.delete(stream);
  }

  const callAlone = ({ call, resolve, reject }: Waiting) =>
    database.call(call.identity, call.statement).then(resolve, reject);

  return (stream: string, call: Call): Promise<string | null> => {
    const waiting = { call, ...Promise.withResolvers<string | null>() };
    const line = lines.get(stream);
    if (line) {
      line.push(waiting);
    } else {
      const first = [waiting];
      lines.set(stream, first);
      void serve(stream, first);
    }
    return waiting.promise;
  };
}
