// From what a phrase says to days and times on the device's clock.
import { DateTime } from 'luxon';
import { dayAndTime } from '../dates/days.ts';
import type { Meaning } from './language.ts';

export interface Moment {
  /** Several if the words disagree, and none if they name no day that is still to come. */
  days: string[];
  time: string | undefined;
  /** The day has only just passed, so next year's may not be meant. */
  doubtful: boolean;
}

const RECENT_DAYS = 60;

export const namesDay = ({ clock, partOfDay, repeat, unclear, ...day }: Meaning) =>
  Object.keys(day).length > 0;

export const namesTime = ({ clock, partOfDay, inMinutes }: Meaning) =>
  (clock ?? partOfDay ?? inMinutes) !== undefined;

/** A time or a repeat alone gets the day on which it next comes. */
export function momentOf(meaning: Meaning, now: number): Moment {
  const nothing = { days: [], time: undefined, doubtful: false };
  const { inMinutes, clock, month, year } = meaning;
  if (meaning.unclear || (clock && (clock.hour > 23 || clock.minute > 59))) return nothing;
  if (inMinutes !== undefined) {
    if (Object.keys(meaning).length > 1) return nothing;
    const { day, time } = dayAndTime(now + inMinutes * 60_000);
    return { days: [day], time, doubtful: false };
  }

  const current = dayAndTime(now);
  // Days are counted in UTC, where each has 24 hours.
  const today = DateTime.fromISO(current.day, { zone: 'utc' });
  const time = timeOf(meaning, current.time);
  const isOver = time !== undefined && time < current.time;
  const days = daysOf(meaning, today, isOver ? today.plus({ days: 1 }) : today)
    .map((day) => day.plus({ weeks: meaning.weeksLater ?? 0 }))
    .filter((day) => day.isValid && day >= today && day.year < 2999)
    .sort((a, b) => +a - +b);
  const yearAgo = month && !year ? days[0]?.minus({ years: 1 }) : undefined;
  return {
    days: [...new Set(days.map((day) => day.toISODate() ?? ''))],
    time,
    doubtful: !!yearAgo && yearAgo < today && yearAgo >= today.minus({ days: RECENT_DAYS }),
  };
}

function timeOf({ clock, partOfDay, inDays }: Meaning, timeNow: string) {
  const written = (hour: number, minute = 0) =>
    [hour, minute].map((part) => `${part}`.padStart(2, '0')).join(':');
  // "This afternoon" may have begun already.
  if (!clock)
    return partOfDay && (inDays !== 0 || written(partOfDay) >= timeNow)
      ? written(partOfDay)
      : undefined;
  const { hour, minute, exact } = clock;
  // At work, "at 3" is in the afternoon, and so is "today at 8" once the morning is over.
  const late = partOfDay
    ? partOfDay > 12
    : hour <= 6 || (inDays === 0 && written(hour, minute) < timeNow);
  return written(!exact && hour < 12 && late ? hour + 12 : hour, minute);
}

/** `soonest` is tomorrow if the phrase's time of day is over. */
function daysOf(meaning: Meaning, today: DateTime, soonest: DateTime): DateTime[] {
  const { inDays, inMonths, weekday, week, dayOfMonth, monthsAhead, weeksLater, repeat } = meaning;
  const weekOf = (day: DateTime) => day.startOf('week').plus({ days: (weekday ?? 1) - 1 });
  const counted =
    (inDays ?? inMonths) === undefined ? undefined : today.plus({ days: inDays, months: inMonths });

  if (dayOfMonth !== undefined) {
    const numbered = numberedDay(meaning, meaning.month ? today : soonest);
    if (!numbered || numbered < today) return [];
    if (counted) return [numbered, counted];
    if (week !== undefined)
      return weekday || !numbered.hasSame(today.plus({ weeks: week }), 'week')
        ? [numbered, weekOf(today.plus({ weeks: week }))]
        : [numbered];
    if (!weekday || numbered.weekday === weekday) return [numbered];
    // "Monday 4th", said on the 5th, was yesterday.
    const last = numbered.minus(meaning.month ? { years: 1 } : { months: 1 });
    const wasRecent = last >= today.minus({ days: meaning.month ? RECENT_DAYS : 14 });
    if (last.weekday === weekday && wasRecent) return [];
    const nearest = coming(weekday, DateTime.max(today, numbered.minus({ days: 3 })));
    const monthLater = meaning.month ? undefined : numberedDay(meaning, numbered.plus({ days: 1 }));
    return [numbered, nearest, ...(monthLater?.weekday === weekday ? [monthLater] : [])];
  }

  if (monthsAhead !== undefined)
    return monthsAhead && !weekday && !counted
      ? [today.startOf('month').plus({ months: monthsAhead })]
      : [];
  if (counted && week !== undefined) return [];
  if (counted && weekday)
    return inDays && inDays % 7 === 0 ? [weekOf(counted)] : [counted, coming(weekday, today)];
  if (counted) return [counted];
  // "This week" has no one day.
  if (week !== undefined) return week || weekday ? [weekOf(today.plus({ weeks: week }))] : [];
  if (weekday) return [coming(weekday, weeksLater ? today : soonest)];
  if (weeksLater) return [];
  return [repeat === 'weekdays' && soonest.weekday > 5 ? coming(1, soonest) : soonest];
}

const coming = (weekday: number, from: DateTime) =>
  from.plus({ days: (weekday - from.weekday + 7) % 7 });

/** The first such day from `from` on, unless the phrase says which month or year. */
function numberedDay({ dayOfMonth, month, monthsAhead, year }: Meaning, from: DateTime) {
  const first = from.startOf('month').set({ year, month }).plus({ months: monthsAhead });
  const tries = (year ?? monthsAhead) === undefined ? 5 : 1;
  for (let step = 0; step < tries; step++) {
    const start = first.plus(month ? { years: step } : { months: step });
    const day = start.set({ day: dayOfMonth === 'last' ? start.daysInMonth : dayOfMonth });
    const exists = day.month === (month ?? start.month) && day.year === start.year;
    if (exists && (day >= from || tries === 1)) return day;
  }
  return undefined;
}
