import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createWorkspace } from '../../support/scene.ts';

/** Pushes and mails that must arrive, from a workspace in which nothing else happens. */
export async function openTidings({ server, providers, work, sender, to }) {
  const workspaceId = await createWorkspace(server, 'Ops', sender.user, [to]);
  const token = `ExponentPushToken[${randomUUID()}]`;
  await server.database.asUser(to.id, (sql) =>
    sql.query(`select public.register_device($1, 'ios', $2)`, [randomUUID(), token]),
  );
  const threadIds: string[] = [];
  const addresses: string[] = [];

  async function missing() {
    // Back-offs, and the two-minute leases of a killed server, are not waited out.
    for (const queue of ['alerts', 'jobs']) {
      await server.sql.query(
        `update private.${queue} set run_at = now()
         where run_at between now() and now() + interval '20 minutes'`,
      );
    }
    const pushed = JSON.stringify(providers.pushedTo(token));
    return [
      ...threadIds.filter((id) => !pushed.includes(id)),
      ...addresses.filter((address) => !providers.mailedTo.has(address)),
    ];
  }

  return {
    workspaceId,
    /** Assigns a thread, which is a push, and invites someone, which is a mail. */
    send() {
      const id = randomUUID();
      threadIds.push(id);
      addresses.push(`${id}@example.com`);
      return work.record(sender, () =>
        sender.client.mutate(
          workspaceId,
          { name: 'create_thread', args: { id, subject: 'Call back', assignee_id: to.id } },
          { name: 'invite_members', args: { emails: addresses.slice(-1) } },
        ),
      );
    },
    expectAllArrived: () => expect.poll(missing, { interval: 1000, timeout: 60_000 }).toEqual([]),
  };
}
