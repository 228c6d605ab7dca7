import { createHmac } from 'node:crypto';
import { id } from '@ttt/core/text';
import { makeZip } from 'client-zip';
import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Platform } from '../platform.ts';
import { archiveEntries, mayExport } from './archive.ts';

const exporterSchema = z.object({ userId: id, workspaceId: id });
const notAdmin = { message: 'Only an admin can export a workspace.' };

/** A download can carry no token, so an admin first trades theirs for a link that lasts briefly. */
export function exportRoutes(platform: Platform) {
  const { database, verifyToken, accountsSecret } = platform;
  const key = createHmac('sha256', accountsSecret).update('export links').digest();
  const routes = new Hono();

  routes.post('/:workspaceId', async (c) => {
    const token = c.req.header('Authorization')?.replace(/^Bearer /, '');
    const userId = (await verifyToken(token).catch(() => undefined))?.userId;
    if (!userId) return c.json({ message: 'Sign in first.' }, 401);
    const exporter = exporterSchema.safeParse({ userId, ...c.req.param() }).data;
    if (!exporter || !(await mayExport(database, exporter))) return c.json(notAdmin, 403);

    const ticket = await new SignJWT(exporter)
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime('2 minutes')
      .sign(key);
    return c.json({ path: `/exports/workspace.zip?ticket=${ticket}` });
  });

  routes.get('/workspace.zip', async (c) => {
    const signed = await jwtVerify(c.req.query('ticket') ?? '', key).catch(() => undefined);
    if (!signed) return c.json({ message: 'This link has expired. Export again.' }, 401);
    const exporter = exporterSchema.parse(signed.payload);
    if (!(await mayExport(database, exporter))) return c.json(notAdmin, 403);

    const day = new Date().toISOString().slice(0, 10);
    return c.body(makeZip(archiveEntries(platform, exporter)), 200, {
      'Content-Type': 'application/zip',
      'Content-Disposition': `attachment; filename="workspace-${day}.zip"`,
      'Cache-Control': 'no-store',
    });
  });

  return routes;
}
