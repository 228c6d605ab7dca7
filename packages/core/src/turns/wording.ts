import { DateTime } from 'luxon';
import { dayAndTime } from '../dates/days.ts';
import { isOverdue } from '../due/queries.ts';
import { daysUntil, dueLabel, overdueLabel } from '../due/wording.ts';
import { clockTime } from '../messages/times.ts';
import type { ThreadSummary } from '../threads/summaries.ts';
import type { Turn } from './queries.ts';

const QUIET_AFTER_DAYS = 3;

const counted = (count: number, unit: string) => `${count} ${unit}${count === 1 ? '' : 's'}`;
const daysSince = (at: number, today: number) => -daysUntil(dayAndTime(at).day, today);

/** " for 2 days", or nothing on the day itself. */
function forDays(since: number, today: number) {
  const days = daysSince(since, today);
  return days > 0 ? ` for ${counted(days, 'day')}` : '';
}

/** " for 5 minutes", " for 3 hours", " for 2 days". */
export function forHowLong(since: number, now: number): string {
  const minutes = Math.floor((now - since) / 60_000);
  if (minutes < 1) return ' since just now';
  if (minutes < 60) return ` for ${counted(minutes, 'minute')}`;
  if (minutes < 24 * 60) return ` for ${counted(Math.floor(minutes / 60), 'hour')}`;
  return forDays(since, now);
}

export const waitingOn = ({ mine, name }: Turn) => `Waiting on ${mine ? 'you' : name}`;

/** "at 14:20", with the day unless it is that of `context`. */
export function seenWhen(at: number, context: number): string {
  const day = DateTime.fromMillis(at).toLocaleString({ day: 'numeric', month: 'short' });
  return `${daysSince(at, context) === 0 ? '' : `on ${day} `}at ${clockTime(at)}`;
}

export interface RowNote {
  text: string;
  tone?: 'danger' | 'accent';
}

/** The one thing that most needs saying in a thread's row, after who has it. */
export function rowNote(summary: ThreadSummary, today: number): RowNote | undefined {
  const { turn, status, due_on, activeAt, delegated } = summary;
  if (!turn) return undefined;
  const waited = forDays(turn.since, today);
  if (status === 'resolved')
    return turn.mine
      ? { text: `Your sign-off${waited}`, tone: 'accent' }
      : { text: waitingOn(turn) + waited };
  if (due_on && isOverdue(summary, today))
    return { text: overdueLabel(due_on, today), tone: 'danger' };

  const due = due_on && dueLabel(due_on, today);
  const unseen = turn.unseen && waited && `Not seen${waited}`;
  if (due) return { text: unseen ? `${due} · Not seen` : due };
  if (unseen) return { text: unseen };
  if (delegated && daysSince(activeAt, today) >= QUIET_AFTER_DAYS)
    return { text: `Quiet${forDays(activeAt, today)}` };
  return waited ? { text: `Waiting${waited}` } : undefined;
}
