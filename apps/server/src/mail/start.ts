import type { MailParts } from './parts.ts';

/** Starts mail out and mail in, as far as they are set up. What is not needed is never loaded. */
export async function startMail(parts: MailParts) {
  const { smtpUrl, publicUrl, mail } = parts.settings;
  await parts.database.pool.query('select app.set_up_mail($1, $2, make_interval(secs => $3))', [
    Boolean(smtpUrl),
    mail.mailbox?.address,
    mail.delaySeconds,
  ]);
  if (smtpUrl && !publicUrl) parts.log.warn('Set PUBLIC_URL, or links in mail work only here');

  const running = [
    smtpUrl ? (await import('./out/sender.ts')).startSender(parts) : undefined,
    mail.mailbox && (await import('./in/reader.ts')).startReader(parts, mail.mailbox),
  ];
  return { stop: () => Promise.all(running.map(async (worker) => worker?.stop())) };
}
