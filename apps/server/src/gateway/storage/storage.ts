import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { CountCall } from '../../limits/calls.ts';
import { DiskNearlyFull } from '../../limits/free-disk.ts';
import type { Log } from '../../log.ts';
import type { VerifyToken } from '../tokens.ts';
import type { Blobs } from './blobs.ts';
import { download } from './download.ts';
import { findObject } from './objects.ts';
import { noSuchObject, StorageError, toStorageError } from './storage-error.ts';
import { upload } from './upload.ts';

interface StorageParts {
  database: Database;
  blobs: Blobs;
  verifyToken: VerifyToken;
  countCall: CountCall;
  /** Signs URLs. Their tokens have no role, so they open nothing else. */
  secret: string;
  log: Log;
}

const signRequest = z.object({ expiresIn: z.int().min(1) });

/** Supabase Storage's upload, sign and signed download. Policies decide who may do each. */
export function storageRoutes({
  database,
  blobs,
  verifyToken,
  countCall,
  secret,
  log,
}: StorageParts) {
  const key = Buffer.from(secret);

  async function userOf(c: Context) {
    const { userId } = await verifyToken(c.req.header('authorization')?.replace(/^Bearer +/i, ''));
    if (!userId) throw new StorageError('AccessDenied', 'Sign in first');
    return userId;
  }

  async function readable(userId: string, address: { bucket: string; path: string }) {
    const object = await database.asUser(userId, (sql) => findObject(sql, address));
    if (!object) throw noSuchObject();
    return object;
  }

  return new Hono()
    .use(cors({ allowMethods: ['GET', 'POST'], maxAge: 86_400 }))
    .post(
      '/object/sign/:bucket/:path{.+}',
      bodyLimit({ maxSize: 1024, onError: invalid }),
      async (c) => {
        const userId = await userOf(c);
        const { expiresIn } =
          signRequest.safeParse(await c.req.json().catch(invalid)).data ?? invalid();
        const address = c.req.param();
        await readable(userId, address);
        const url = `${address.bucket}/${address.path}`;
        const token = await new SignJWT({ url, reader: userId })
          .setProtectedHeader({ alg: 'HS256' })
          .setExpirationTime(Math.ceil(Date.now() / 1000) + expiresIn)
          .sign(key);
        return c.json({ signedURL: `/object/sign/${url}?token=${token}` });
      },
    )
    .get('/object/sign/:bucket/:path{.+}', async (c) => {
      const address = c.req.param();
      const { url, reader } = await jwtVerify(c.req.query('token') ?? '', key).then(
        ({ payload }) => payload,
        () => ({ url: undefined, reader: undefined }),
      );
      if (url !== `${address.bucket}/${address.path}` || typeof reader !== 'string') {
        throw new StorageError('InvalidJWT', 'This link is not valid, or has expired');
      }
      await countCall(reader);
      // Asking again means that a link dies with its reader's access.
      return download(blobs, await readable(reader, address), c.req.raw);
    })
    .post('/object/:bucket/:path{.+}', async (c) => {
      const file = { ...c.req.param(), ownerId: await userOf(c) };
      return c.json(await upload({ database, blobs }, file, c.req.raw));
    })
    .onError((err, c) => {
      const refusal = toStorageError(err);
      if (refusal.code === 'InternalError') log.error({ err, path: c.req.path }, 'Storage failed');
      if (err instanceof DiskNearlyFull) log.warn(err.message);
      return refusal.toResponse();
    });
}

function invalid(): never {
  throw new StorageError('InvalidRequest', 'The body must be { expiresIn }, in seconds');
}
