import { setTimeout as sleep } from 'node:timers/promises';
import { AccountError } from '@ttt/core/accounts/account-error';
import type { CodeDelivery } from '@ttt/core/accounts/schemas';
import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import type { Mail, Mailer } from '../mail/mailer.ts';

const RATIONED =
  'Addresses that nobody has vouched for get no more sign-in codes until midnight UTC: see codes_to_strangers in docs/limits.md.';

/**
 * Mails a code, or what stands in for one, unless the day's share for strangers is spent. All
 * addresses then get the same reply after about the same time, so it does not tell who is known.
 */
export function createCodeSender(pool: Pool, mailer: Mailer, log: Log) {
  let lastSendMs = 0;

  async function send(mail: Mail) {
    const start = performance.now();
    await mailer.send(mail).catch((cause: unknown) => {
      throw new AccountError('mail_failed', undefined, { cause });
    });
    lastSendMs = performance.now() - start;
  }

  return async (mail: Mail): Promise<CodeDelivery> => {
    const { rows } = await pool.query<{ excess: number; rationed: boolean }>(
      'select * from app.count_code_mail($1)',
      [mail.to],
    );
    const { excess, rationed } = rows[0]!;
    if (excess === 1) log.warn(RATIONED);
    await (excess > 0 ? sleep(lastSendMs) : send(mail));
    return rationed && mailer.delivery === 'mail' ? 'rationed' : mailer.delivery;
  };
}

export type CodeSender = ReturnType<typeof createCodeSender>;
