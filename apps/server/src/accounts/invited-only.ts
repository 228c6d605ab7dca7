import type { Pool } from 'pg';
import type { Mail } from '../mail/mailer.ts';
import type { Settings } from '../settings.ts';

/** No code has letters. Trying this one fails just as a wrong guess does, and takes as long. */
export const NO_CODE = 'closed';

/** Whether an address may sign in, or get an account. Only its own mailbox is ever told. */
export async function mayEnter(pool: Pool, { signUp }: Settings, email: string): Promise<boolean> {
  if (signUp === 'open') return true;
  const { rows } = await pool.query<{ expected: boolean }>(
    'select app.is_expected($1) as expected',
    [email],
  );
  return rows[0]?.expected === true;
}

/** Goes out in place of a code. */
export const inviteNeededMail = (to: string): Mail => ({
  to,
  subject: 'You need an invite to Team Task Threads',
  text: [
    `This server takes only people who were invited, and it has no invite for ${to}.`,
    "Ask your team's admin to invite this address, then ask for a code again.",
    'If you did not ask for a code, you can ignore this mail.',
  ].join('\n\n'),
});
