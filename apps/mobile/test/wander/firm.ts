import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { mutate } from '../whole-app';
import type { Step } from './steps';

/** Founds one firm after another, each on a new server. */
export function startFirms() {
  const child = fork(join(__dirname, 'firm-process.mts'), { execArgv: [] });
  const exited = once(child, 'exit');

  async function ask(question: string) {
    child.send(question);
    const [answer] = await Promise.race([
      once(child, 'message'),
      exited.then(() => Promise.reject(new Error('The test server has stopped.'))),
    ]);
    return JSON.parse(answer);
  }

  return {
    found: async () => ({ ...(await ask('found')), facts: () => ask('facts') }),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}

/** Ben works on another device. The server may refuse him, as it would anyone. */
export function actAsBen(firm, { act, value }: Step, thread) {
  const send = (name: string, args: object) =>
    mutate(firm, firm.ben, thread?.workspace_id ?? firm.ops, name, args);
  const about = { thread_id: thread?.id };
  switch (act) {
    case 'Ben starts':
      return send('create_thread', { id: randomUUID(), subject: value, assignee_id: firm.ana.id });
    case 'Ben sets the status of':
      return send('set_status', { ...about, status: value, at: Date.now() });
    case 'Ben reassigns':
      return send('assign_thread', { ...about, assignee_id: firm[value].id, at: Date.now() });
    default: {
      const body = value.replace('@Ana', `<@${firm.ana.id}>`);
      const mentions = body === value ? [] : [firm.ana.id];
      return send('send_message', { ...about, id: randomUUID(), body, mentions });
    }
  }
}
