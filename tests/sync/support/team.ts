import { randomUUID } from 'node:crypto';
import type { TestServer, TestUser } from '../../support/server.ts';
import { Device } from './device.ts';

/** Pushes straight to the server, as another device would, and gives the refusals. */
export async function pushAs(server: TestServer, user: TestUser, stream: string, ...changes) {
  const mutations = changes.map(([name, args]) => ({ id: randomUUID(), name, args }));
  const { rows } = await server.database.asUser(user.id, (sql) =>
    sql.query('select public.push($1, $2) as reply', [stream, JSON.stringify(mutations)]),
  );
  return rows[0].reply.outcomes.map(({ refusal }) => refusal);
}

export async function join(
  server: TestServer,
  admin: TestUser,
  workspaceId: string,
  user: TestUser,
) {
  await pushAs(server, admin, workspaceId, ['invite_members', { emails: [user.email] }]);
  const { rows } = await server.sql.query(
    `select id from invites where workspace_id = $1 and email = $2 and status = 'pending'`,
    [workspaceId, user.email],
  );
  if (rows[0]) await pushAs(server, user, user.id, ['accept_invite', rows[0]]);
}

export async function createWorkspace(server: TestServer, [admin, ...members]: TestUser[]) {
  const id = randomUUID();
  await pushAs(server, admin, admin.id, ['create_workspace', { id, name: 'Ops' }]);
  for (const member of members) await join(server, admin, id, member);
  return id;
}

/** A workspace whose first person is its admin, with a synced device for each. */
export async function startTeam(server: TestServer, names: string[]) {
  const users = await Promise.all(names.map((name) => server.createUser(name)));
  const workspaceId = await createWorkspace(server, users);
  const devices = await Promise.all(users.map((user) => new Device(server, user).start()));
  await Promise.all(devices.map((device) => device.settle()));
  return { workspaceId, devices };
}
