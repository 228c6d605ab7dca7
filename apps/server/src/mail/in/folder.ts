import type { ImapFlow } from 'imapflow';
import type { MailParts } from '../parts.ts';
import type { Mailbox } from '../settings.ts';
import { receive } from './receive.ts';

/** With the reader's waits, about four minutes. Then one mail stops holding up the others. */
const MOST_ATTEMPTS = 9;
/** How far back a folder is read that is new to us, or that its server has renumbered. */
const LOOK_BACK_MS = 30 * 86_400_000;

/** Reads by UID and not by flag, so someone who opens the mailbox makes us miss nothing. */
export function createFolderReader(parts: MailParts, { user, host, folder }: Mailbox) {
  const { pool } = parts.database;
  const name = `${user}@${host}/${folder}`;
  let trying = { uid: 0, attempts: 0 };

  async function take(imap: ImapFlow, uid: number) {
    const fetch = async (query: Parameters<ImapFlow['fetchOne']>[1]) =>
      (await imap.fetchOne(String(uid), query, { uid: true })) || undefined;
    const { headers, size = 0 } = (await fetch({ headers: true, size: true })) ?? {};
    if (!imap.usable) throw new Error('The mailbox closed the connection.');
    // Someone has deleted it since.
    if (!headers) return;

    trying = { uid, attempts: trying.uid === uid ? trying.attempts + 1 : 1 };
    async function source() {
      const whole = (await fetch({ source: true }))?.source;
      if (!whole) throw new Error('The mailbox did not give the mail.');
      return whole;
    }
    await receive(parts, { header: headers, size, source }, trying.attempts > MOST_ATTEMPTS);
  }

  return async (imap: ImapFlow, uidValidity: bigint) => {
    const { rows } = await pool.query<{ last_uid: string }>(
      'select last_uid from private.mail_cursors where folder = $1 and uid_validity = $2',
      [name, uidValidity],
    );
    const last = Number(rows[0]?.last_uid ?? 0);
    const uids = await imap.search(
      last ? { uid: `${last + 1}:*` } : { since: new Date(Date.now() - LOOK_BACK_MS) },
      { uid: true },
    );
    if (!uids) throw new Error('The mailbox did not list its mail.');

    // "*" is the newest mail, even if that is below the start of the range.
    for (const uid of uids.filter((each) => each > last).toSorted((a, b) => a - b)) {
      await take(imap, uid);
      await pool.query(
        `insert into private.mail_cursors values ($1, $2, $3)
         on conflict (folder) do update set uid_validity = $2, last_uid = $3`,
        [name, uidValidity, uid],
      );
    }
  };
}
