import type { Mail } from '../mailer.ts';
import type { MailParts } from '../parts.ts';
import type { MailList } from '../unsubscribe.ts';
import { deliver } from './smtp.ts';

const RATIONED =
  'Accounts that nobody has vouched for get no more alerts by mail until midnight UTC: see mails_to_strangers in docs/limits.md.';

/**
 * Where a person's mail of one list goes, and how they stop it. Undefined if they have, or if they
 * are a stranger and the day's share is spent.
 */
export async function recipientOf({ database, origin }: MailParts, userId: string, list: MailList) {
  const { rows } = await database.pool.query<{ email: string; key: string }>(
    `select email, app.unsubscribe_key(id) as key from public.users
     where id = $1 and case $2 when 'digest' then mail_digest else mail_alerts end and app.may_mail(id)`,
    [userId, list],
  );
  const [row] = rows;
  return (
    row && {
      to: row.email,
      unsubscribeUrl: `${origin}/mail/unsubscribe?key=${row.key}&list=${list}`,
    }
  );
}

export type Recipient = NonNullable<Awaited<ReturnType<typeof recipientOf>>>;

/** `deliver`, for a mail of a list, which counts if it goes to a stranger. */
export async function deliverTo(parts: MailParts, userId: string, mail: Mail): Promise<void> {
  await deliver(parts, mail);
  const { rows } = await parts.database.pool.query<{ last: boolean | null }>(
    'select app.count_mail($1) as last',
    [userId],
  );
  if (rows[0]?.last) parts.log.warn(RATIONED);
}
