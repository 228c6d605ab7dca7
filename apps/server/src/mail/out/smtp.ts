import { z } from 'zod';
import type { Mail } from '../mailer.ts';
import type { MailParts } from '../parts.ts';

/** 5.1.x is about the address; other refusals, such as "relaying denied", the operator can mend. */
const noSuchAddress = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-36]\b/),
});

/** Rejects to be tried again. An address that does not exist is not. */
export async function deliver(
  { mailer, log }: Pick<MailParts, 'mailer' | 'log'>,
  mail: Mail,
): Promise<void> {
  await mailer.send(mail).catch((err: unknown) => {
    if (!noSuchAddress.safeParse(err).success) throw err;
    log.warn({ err }, 'The mail server knows no such recipient');
  });
}
