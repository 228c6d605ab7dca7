import type { TestServer } from '../../support/server.ts';
import { createWorkspace } from '../../support/scene.ts';
import { Device } from './device.ts';

/** A workspace whose first person is its admin, with a synced device for each. */
export async function startTeam(server: TestServer, names: string[]) {
  const users = await Promise.all(names.map((name) => server.createUser(name)));
  const workspaceId = await createWorkspace(server, 'Ops', users[0], users.slice(1));
  const devices = await Promise.all(users.map((user) => new Device(server, user).start()));
  await Promise.all(devices.map((device) => device.settle()));
  return { workspaceId, devices };
}
