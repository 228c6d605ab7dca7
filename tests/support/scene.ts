// Sets a scene through the public API, as another device would.
import { randomUUID } from 'node:crypto';
import type { TestServer, TestUser } from '../../support/server.ts';

/** Applies one mutation, and throws if it is refused. */
export async function mutate(
  server: TestServer,
  user: TestUser,
  stream: string,
  name: string,
  args: object,
) {
  const mutations = [{ id: randomUUID(), name, args }];
  const { data } = await server.supabase(user).rpc('push', { stream, mutations }).throwOnError();
  const [{ refusal }] = data.outcomes;
  if (refusal) throw new Error(`${name} was refused: ${refusal}`);
}

export async function createWorkspace(
  server: TestServer,
  name: string,
  admin: TestUser,
  members: TestUser[] = [],
) {
  const id = randomUUID();
  await mutate(server, admin, admin.id, 'create_workspace', { id, name });
  for (const { email } of members)
    await mutate(server, admin, id, 'invite_members', { emails: [email] });
  const { data: invites } = await server
    .supabase(admin)
    .rpc('workspace_invites', { ws: id })
    .throwOnError();
  for (const member of members) {
    const invite = invites.find(({ email }: { email: string }) => email === member.email);
    await mutate(server, member, member.id, 'accept_invite', { id: invite.id });
  }
  return id;
}

export async function createThread(
  server: TestServer,
  workspaceId: string,
  { subject, from, to }: { subject: string; from: TestUser; to: TestUser },
) {
  const id = randomUUID();
  await mutate(server, from, workspaceId, 'create_thread', { id, subject, assignee_id: to.id });
  return id;
}
