import { playDemo } from '@ttt/server/demo/fill';
import { PASSWORD, PEOPLE, type Person } from '@ttt/server/demo/people';
import type { TestUser } from '../../support/server.ts';
import { test as base } from './fixtures.ts';

export interface Demo {
  workspaceId: string;
  people: Record<Person, TestUser>;
  threadId: (subject: string) => string;
}

/** Adds the team that `--demo` makes. */
export const test = base.extend<{ demo: Demo }>({
  async demo({ server }, provide) {
    await playDemo(server);
    const { rows: users } = await server.sql.query('select id, email from public.users');
    const { rows: threads } = await server.sql.query('select * from public.threads');
    const threadOf = (subject: string) => threads.find((thread) => thread.subject === subject);
    const people = await Promise.all(
      Object.entries(PEOPLE).map(async ([person, { email }]) => {
        const { id } = users.find((user) => user.email === email);
        return [person, { id, email, password: PASSWORD, token: await server.tokenFor(id) }];
      }),
    );
    await provide({
      workspaceId: threadOf('Quote for client').workspace_id,
      people: Object.fromEntries(people),
      threadId: (subject) => threadOf(subject).id,
    });
  },
});
