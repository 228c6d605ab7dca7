import { unescape } from 'node:querystring';
import type { CodeDelivery } from '@ttt/core/accounts/schemas';
import { createTransport } from 'nodemailer';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { keepForOperator } from './mail-folder.ts';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  readonly delivery: CodeDelivery;
  send(mail: Mail): Promise<void>;
}

// Someone is waiting for their code, and their app gives up after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(settings: Settings, log: Log): Mailer {
  if (!settings.smtpUrl) {
    return {
      delivery: 'operator',
      async send(mail) {
        const file = await keepForOperator(settings.dataDir, mail);
        log.debug({ file }, 'Kept a mail in the data folder, since SMTP_URL is not set');
      },
    };
  }

  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = settings.mailFrom ?? defaultSender(settings.smtpUrl, settings.publicUrl);
  return {
    delivery: 'mail',
    async send({ to, subject, text }) {
      await transport.sendMail({
        from,
        // As an object, so that it is never read as a list of addresses.
        to: { name: '', address: to },
        subject,
        text,
        // Asks for no out-of-office replies.
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

/** Most mail services only send as the mailbox that signed in. */
function defaultSender(smtpUrl: string, publicUrl = 'http://localhost') {
  const user = unescape(new URL(smtpUrl).username);
  const address = user.includes('@') ? user : `no-reply@${new URL(publicUrl).hostname}`;
  return { name: 'Team Task Threads', address };
}
