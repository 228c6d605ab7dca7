import { AccountError } from '@ttt/core/accounts/account-error';
import { parseJson } from '@ttt/core/json';
import * as schemas from '@ttt/core/accounts/schemas';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import type { AccountDeletion } from '../deletion/accounts.ts';
import type { Log } from '../log.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Settings } from '../settings.ts';
import type { AccountBackend, OpenSession } from './backend.ts';
import { barrierMail, NO_CODE, type Barrier } from './barriers.ts';
import { clientAddress } from './client-address.ts';
import { codeMail } from './code-mail.ts';
import type { CodeSender } from './code-sender.ts';
import { answerFailure } from './refusals.ts';
import { sameOriginOnly } from './same-origin.ts';
import type { Throttle } from './throttle.ts';
import type { TokenCarrier } from './token-carrier.ts';

const BODY_BYTES = 8 * 1024;
const heldToken = z.object({ refreshToken: z.string().optional(), userId: z.guid().optional() });

interface Parts {
  backend: AccountBackend;
  deletion: AccountDeletion;
  throttle: Throttle;
  carrier: TokenCarrier;
  mailer: Mailer;
  sendCode: CodeSender;
  settings: Settings;
  log: Log;
  ensureUser: (session: OpenSession, displayName?: string) => Promise<void>;
  barrierTo: (email: string) => Promise<Barrier | null>;
  forgetDevices: (userId: string) => Promise<void>;
  mintAccessToken: (userId: string) => Promise<string>;
}

export function createRoutes(parts: Parts) {
  const { backend, deletion, throttle, carrier, mailer, settings } = parts;
  const routes = new Hono();

  routes.onError(answerFailure(parts.log));
  routes.use(
    sameOriginOnly(settings.publicUrl),
    bodyLimit({
      maxSize: BODY_BYTES,
      onError: (c) => c.json({ error: 'invalid', message: 'The request is too large.' }, 413),
    }),
  );

  // Every address gets the same reply, with or without an account.
  routes.post('/code', async (c) => {
    const { email, purpose } = await read(c, schemas.codeRequest);
    await deletion.eraseCredentials(email);
    const code = await throttle.mail(caller(c, email), () => backend.createCode(email));
    const barrier = await parts.barrierTo(email);
    const { delivery } = mailer;
    // Without a mail server, the mail itself would go onto the disk.
    if (barrier === 'no_room' && delivery === 'operator') return c.json({ delivery });
    const mail = barrier ? barrierMail(email, barrier) : codeMail(email, code, purpose);
    return c.json({ delivery: await parts.sendCode(mail) });
  });

  routes.post('/sign-in', async (c) => {
    const { email, password } = await read(c, schemas.passwordSignIn);
    await deletion.eraseCredentials(email);
    const session = await throttle.guess('password', caller(c, email), () =>
      backend.signInWithPassword(email, password),
    );
    if (!session) throw new AccountError('wrong_password');
    return welcome(c, session);
  });

  // A password arrives only together with the code, so nobody can leave one waiting on an address.
  routes.post('/sign-in-with-code', async (c) => withCode(c, await read(c, schemas.codeSignIn)));
  routes.post('/sign-up', async (c) => withCode(c, await read(c, schemas.signUp)));
  routes.post('/reset-password', async (c) => withCode(c, await read(c, schemas.passwordReset)));

  routes.post('/refresh', async (c) => grant(c, await heldSession(c)));

  routes.post('/delete-account', async (c) => {
    const { email } = await read(c, schemas.accountDeletion);
    const session = await heldSession(c);
    if (session.email !== email) throw new AccountError('invalid', 'That is not your address.');
    await deletion.deleteAccount(session);
    carrier.clear(c);
    return c.json({});
  });

  routes.post('/sign-out', async (c) => {
    const refreshToken = carrier.read(c, await read(c, heldToken));
    if (refreshToken) await backend.signOut(refreshToken);
    carrier.clear(c);
    return c.json({});
  });

  /** The device says whose data it holds, since a deleted account's token no longer tells. */
  async function heldSession(c: Context) {
    const held = await read(c, heldToken);
    const refreshToken = carrier.read(c, held);
    const session = refreshToken ? await backend.refresh(refreshToken) : null;
    await deletion.refuseIfDeleted(held.userId ?? session?.userId);
    if (!session) throw new AccountError('session_ended');
    return session;
  }

  function caller(c: Context, email: string) {
    return { email, client: clientAddress(c, settings.clientAddressHeader) };
  }

  async function withCode(
    c: Context,
    input: { email: string; code: string; password?: string; displayName?: string },
  ) {
    const { email, password, displayName } = input;
    const code = (await parts.barrierTo(email)) ? NO_CODE : input.code;
    const session = await throttle.guess('code', caller(c, email), () =>
      backend.signInWithCode(email, code, password),
    );
    if (!session) throw new AccountError('wrong_code');
    if (password !== undefined) {
      await throttle.forgivePasswords(caller(c, email));
      // The other sessions are over, so a lost phone must stop showing messages too.
      await parts.forgetDevices(session.userId);
    }
    return welcome(c, session, displayName);
  }

  async function welcome(c: Context, session: OpenSession, displayName?: string) {
    await parts.ensureUser(session, displayName);
    // The new cookie replaces this one, whose session could then never be signed out.
    const replaced = carrier.read(c);
    if (replaced) await backend.signOut(replaced);
    return grant(c, session);
  }

  async function grant(c: Context, { userId, email, refreshToken }: OpenSession) {
    const reply: schemas.Grant = {
      userId,
      email,
      accessToken: await parts.mintAccessToken(userId),
      expiresIn: settings.accessTokenSeconds,
      ...carrier.write(c, refreshToken),
    };
    return c.json(reply, 200, { 'Cache-Control': 'no-store' });
  }

  return routes;
}

async function read<Input>(c: Context, schema: z.ZodType<Input>): Promise<Input> {
  const { data, error } = schema.safeParse(parseJson((await c.req.text()) || '{}'));
  if (!error) return data;
  const [issue] = error.issues;
  throw new AccountError('invalid', issue?.path.length ? issue.message : 'Send a JSON object.');
}
