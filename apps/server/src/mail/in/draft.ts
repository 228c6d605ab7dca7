import type { Letter } from '@ttt/core/mail/letter';
import { messageFrom, threadFrom, type MailMessage } from '@ttt/core/mail/thread';
import type { Assignee } from '@ttt/core/threads/assignees';
import { readAssignee } from '@ttt/core/threads/typed-assignee';
import { PRODUCT, senderOf } from '../mailer.ts';
import type { MailParts } from '../parts.ts';
import type { Envelope } from './envelope.ts';
import { readLetterAside } from './letter.ts';
import type { Owner } from './owner.ts';
import { readReply } from './reply.ts';

/** What a mail asks for. */
export interface Draft extends MailMessage {
  newThread?: { subject: string; assignee_id: string };
  problems: string[];
  cuts?: string[];
}

export async function draftFrom(
  parts: MailParts,
  owner: Owner,
  envelope: Envelope,
  source: Buffer,
): Promise<Draft> {
  const letter = await readLetterAside(source);
  return owner.thread_id ? reply(parts, owner, envelope, letter) : forward(parts, owner, letter);
}

async function reply(parts: MailParts, owner: Owner, envelope: Envelope, letter: Letter) {
  const { database, settings } = parts;
  const { rows } = await database.pool.query<{ line_sums: number[] }>(
    'select line_sums from private.mail_sent where message_id = $1 and user_id = $2',
    [envelope.inReplyTo?.replaceAll('\0', ''), owner.user_id],
  );
  const sender = senderOf(settings, settings.smtpUrl ?? '');
  const marks = [
    PRODUCT,
    settings.mail.mailbox?.address ?? '',
    `] ${owner.thread_subject}`,
    ...(typeof sender === 'string' ? sender.split(/["<>]/) : [sender.address]),
  ];
  const { text, cuts } = readReply(letter.text, {
    marks: marks.map((mark) => mark.trim()).filter(Boolean),
    sums: rows[0]?.line_sums,
    author: owner.name,
  });
  return { ...messageFrom(letter, text), problems: [], cuts };
}

async function forward({ database }: MailParts, owner: Owner, letter: Letter) {
  const { rows: people } = await database.pool.query<Assignee>(
    `select user_id as id, coalesce(nullif(display_name, ''), email) as name, email,
       user_id = $2 as "isMe", false as "hasNamesake"
     from public.memberships where workspace_id = $1 and not removed`,
    [owner.workspace_id, owner.user_id],
  );
  const named = readAssignee(letter.subject, people);
  const assignee = named?.people.length === 1 ? named.people[0] : undefined;
  const { subject, ...message } = threadFrom(letter, {
    subject: assignee && named?.rest,
    forwarded: true,
  });

  const unclear = !assignee && (named?.words ?? /(?<=^|\s)@\p{L}[^\s,:;]*/u.exec(subject)?.[0]);
  const why = named ? 'fits several people' : 'is nobody in the workspace';
  return {
    ...message,
    newThread: { subject, assignee_id: assignee?.id ?? owner.user_id },
    problems: unclear ? [`“${unclear}” ${why}, so the thread is assigned to you.`] : [],
  };
}
