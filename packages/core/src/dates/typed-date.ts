// chrono-node is large: load this module with `import()`.
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { DateTime } from 'luxon';
import { dayAndTime } from './days.ts';
import { meansDate, namesDay } from './means-date.ts';

export interface TypedDate {
  /** The words that were read, with a leading "by" or "on", and where they are in the text. */
  words: string;
  start: number;
  end: number;
  /** The text without them. */
  rest: string;
  /** For a time alone, the day on which it next comes. */
  day: string;
  hasDay: boolean;
  time: string | undefined;
}

const LONGEST_TEXT = 500;
const LEAD_IN = /\b(?:due\s+)?(?:by|on|at|before|until|due)\s+$/i;
const PARTS_OF_DAY = { morning: '09:00', afternoon: '14:00', evening: '18:00', night: '20:00' };

/** The last day or time that English text names. The locale decides whether 3/2 is in February. */
export function readDate(text: string, now: number, locale?: string): TypedDate | undefined {
  if (text.length > LONGEST_TEXT) return undefined;
  const parser = isMonthFirst(locale) ? casual : GB;
  const spaced = text.replace(/\s/g, ' ');
  const readFrom = (from: DateTime) =>
    parser
      .parse(spaced, { instant: from.toJSDate(), timezone: from.offset }, { forwardDate: true })
      .filter((result) => meansDate(result, spaced))
      .at(-1);

  const clock = DateTime.fromMillis(now);
  let found = readFrom(clock);
  // Read from midnight, today's own date or weekday is not yet in the past.
  if (found && !found.start.isCertain('hour')) found = readFrom(clock.startOf('day'));
  if (!found) return undefined;

  const start =
    LEAD_IN.exec(text.slice(0, found.index))?.index ?? found.index + found.text.search(/\w/);
  const end = found.index + found.text.replace(/[\s,.)]+$/, '').length;
  return {
    words: text.slice(start, end),
    start,
    end,
    rest: without(text, start, end),
    ...momentOf(found, clock),
  };
}

function momentOf({ start, text }: ParsedResult, clock: DateTime) {
  const hasDay = namesDay(start) || /^next week$/i.test(text);
  if (start.isCertain('hour') && start.isCertain('timezoneOffset'))
    return { ...dayAndTime(start.date().getTime()), hasDay };

  const part = (name: 'year' | 'month' | 'day' | 'hour' | 'minute') => start.get(name) ?? 0;
  let at: DateTime = DateTime.local(
    part('year'),
    part('month'),
    part('day'),
    part('hour'),
    part('minute'),
  );
  if (/^next week$/i.test(text)) at = at.startOf('week');
  // At work, "at 3" is in the afternoon; "03:00" is not.
  if (!start.isCertain('meridiem') && /(?<![\d:.])[1-6](?:[:.]\d\d)?$/.test(text) && at.hour <= 6)
    at = at.plus({ hours: 12 });
  if (!hasDay) {
    const today = clock.set({ hour: at.hour, minute: at.minute });
    at = today >= clock ? today : today.plus({ days: 1 });
  }

  const { day, time } = dayAndTime(at.toMillis());
  const exact = start.isCertain('hour') || /\b(?:noon|midday|midnight)\b/i.test(text);
  const rough = Object.entries(PARTS_OF_DAY).find(([word]) => text.toLowerCase().includes(word));
  return { day, hasDay, time: exact ? time : rough?.[1] };
}

function isMonthFirst(locale: string | undefined) {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22');
}

function without(text: string, start: number, end: number) {
  const before = text.slice(0, start).replace(/[\s,:–-]+$/, '');
  const after = text.slice(end);
  const joined =
    before.endsWith('(') && after.startsWith(')')
      ? before.slice(0, -1) + after.slice(1)
      : before + after;
  return joined
    .replace(/^[\s,:–-]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}
