import { model } from '@ttt/core/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { actions, setScene } from './support/actions.ts';
import { seededRandom } from './support/random.ts';
import { startTeam } from './support/team.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Without what only the server can know: versions, exact times and where a row is shelved. */
const visible = (row) =>
  JSON.parse(
    JSON.stringify(row ?? null, (key, value) => {
      if (key === 'version' || key === 'archived') return undefined;
      if (key === 'decided_at') return Object.keys(value).toSorted();
      const serverTimes =
        /^(created|edited|status_changed|reassigned|nudged|last_activity|others_activity|read|done)_at$/;
      return value && serverTimes.test(key)
        ? 'some time'
        : /_(at|from|until|after)$/.test(key) && value
          ? Date.parse(value)
          : value;
    }),
  );

test(
  'what each mutation shows offline is what the server then confirms',
  { timeout: 180_000 },
  async () => {
    const { workspaceId, devices } = await startTeam(server, ['Ana', 'Ben', 'Ida']);
    const random = seededRandom('predictions');
    const unchecked = new Set(model.mutations().map(({ name }) => name));

    for (let round = 0; round < 4 || (unchecked.size > 0 && round < 60); round++) {
      for (const [name, action] of actions) {
        const device = random.pick(devices);
        await device.settle();
        device.goOffline();
        await action.run(setScene(device.client, random, workspaceId));
        const entries = device.view.outbox();
        const predicted = device.client['keeper'].predicted.all();
        device.goOnline();
        await device.settle();

        const refused = device.view.outbox();
        for (const { id } of refused) await device.client.discard(id);
        if (refused.length > 0) continue;
        for (const entry of entries) unchecked.delete(entry.name);
        for (const { table, row } of predicted) {
          const confirmed = device.view.confirmed.get(table, table.key(row));
          // Someone who leaves a private thread keeps nothing of it.
          if (!confirmed && entries[0].args.user_id === device.user.id) continue;
          expect(visible(row), `${table.name} after ${name}`).toEqual(visible(confirmed));
        }
      }
    }
    for (const device of devices) device.crash();
    expect([...unchecked], 'mutations with no action in tests/sync/actions').toEqual([]);
  },
);
