import { explainRefusal } from '@ttt/core/refusals';
import type { Notice } from '../out/notice.ts';
import type { MailParts } from '../parts.ts';
import { pushAs } from '../push.ts';
import type { Owner } from './owner.ts';
import type { Post } from './post.ts';

interface Settlement extends Post {
  id: string;
  user_id: string;
  /** Missing if the mail came to no known address. */
  owner?: Owner;
  subject: string;
  /** It may not come from the member. */
  suspect: boolean;
  /** Other recipients have seen the address. */
  exposed: boolean;
}

/** Nobody can flood a member through us. */
const MOST_WARNINGS_AN_HOUR = 3;

/** Posts, queues the member's notice and records the mail as handled: all of it or none. */
export function settle({ database }: MailParts, settlement: Settlement): Promise<void> {
  const { id, user_id, owner, subject, suspect, exposed, mutations } = settlement;
  return database.asOwner(async (db) => {
    // A second reader waits here for the first one's commit.
    const { rows } = await db.query<{ warnings: number }>(
      `insert into private.mail_received (id, user_id, suspect) values ($1, $2, $3)
       on conflict do nothing
       returning (
         select count(*)::integer from private.mail_received
         where user_id = $2 and suspect and received_at > now() - interval '1 hour'
       ) as warnings`,
      [id, user_id, suspect],
    );
    if (!rows[0]) return;

    const problems = [...settlement.problems];
    const refusal =
      owner && mutations.length > 0 && (await pushAs(db, user_id, owner.workspace_id, mutations));
    if (refusal) problems.unshift(explainRefusal(refusal));

    // A sender can be forged where DMARC is not enforced, so a secret that is out must end.
    const retiring = owner && exposed && !owner.retired;
    if (retiring) {
      await db.query('update private.mail_keys set retired = true where key = $1', [owner.key]);
      problems.push(
        owner.thread_id
          ? 'Its other recipients could see your reply address for this thread, so that no longer works. The next mail about the thread brings a new one.'
          : 'Its other recipients could see your secret address, so that has been renewed. The new one is in Settings. Put it in Bcc when you write to others too.',
      );
    }

    const silent =
      suspect && !retiring && (owner?.retired || rows[0].warnings >= MOST_WARNINGS_AN_HOUR);
    if (problems.length === 0 || silent) return;
    const posted = mutations.length > 0 && !refusal;
    const notice: Notice = { user_id, mail_id: id, subject, posted, problems };
    await db.query(`select app.enqueue('notice_mail', $1)`, [
      JSON.stringify(notice, (_, value: unknown) =>
        typeof value === 'string' ? value.toWellFormed() : value,
      ),
    ]);
  });
}
