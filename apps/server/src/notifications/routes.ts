import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Pool } from 'pg';
import { z } from 'zod';
import { forgetDevices } from './devices.ts';
import { webPushKeys } from './web-push-keys.ts';

const unregistration = z.object({ id: z.guid() });

/** What a device asks for without a session. */
export function pushRoutes(pool: Pool) {
  return new Hono()
    .get('/key', async (c) => c.json({ publicKey: (await webPushKeys(pool)).publicKey }))
    .post('/unregister', bodyLimit({ maxSize: 1024 }), async (c) => {
      const { data } = unregistration.safeParse(await c.req.json().catch(() => null));
      if (!data) return c.json({ message: 'Give the id with which the device registered.' }, 400);
      await forgetDevices(pool, [data.id]);
      return c.json({});
    });
}
