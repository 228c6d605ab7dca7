import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../database/database.ts';

const MOST_PUSHES = 32;

interface Push {
  userId: string;
  /** The call's arguments: a JSON object, already parsed once. */
  body: string;
  /** Runs it as any other call. */
  alone: () => Promise<string | null>;
}

type Waiting = Push & PromiseWithResolvers<string | null>;

/**
 * Pushes to one stream would only queue for its lock, each paying for its own commit and its own
 * broadcast. So those that arrive while one is running share the next transaction. A push that
 * finds nobody ahead of it waits for nothing.
 */
export function groupCommit(database: Database) {
  const lines = new Map<string, Waiting[]>();

  async function serve(stream: string, line: Waiting[]) {
    const group = line.splice(0, MOST_PUSHES);
    const people = `{${group.map(({ userId }) => JSON.stringify(userId)).join()}}`;
    const bodies = `[${group.map(({ body }) => body).join()}]`;
    const statement = {
      text: 'select app.push_waiting($1, $2, $3)',
      values: [stream, people, bodies],
    };
    let next: Promise<void> | undefined;
    const handOn = () => (next ??= serveNext(stream, line));
    try {
      const replies = await database.callAsOwner(statement, handOn);
      replies?.split('\n').forEach((reply, index) => group[index]?.resolve(reply));
    } catch (error) {
      if (group.length === 1) group[0]?.reject(error);
      // One caller's error must not become another's, and a push is safe to repeat.
      else
        await Promise.all(group.map(({ alone, resolve, reject }) => alone().then(resolve, reject)));
      await handOn();
    }
  }

  /** Resolves once the next group is on its way, so that PostgreSQL works while we deliver. */
  async function serveNext(stream: string, line: Waiting[]) {
    if (line.length === 0) return void lines.delete(stream);
    void serve(stream, line);
    await nextTurn();
  }

  return (stream: string, push: Push): Promise<string | null> => {
    const waiting = { ...push, ...Promise.withResolvers<string | null>() };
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
