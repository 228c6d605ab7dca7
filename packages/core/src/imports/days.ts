import { calendarDay } from '../dates/schemas.ts';
import { foldLetters } from '../search/words.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day that a cell means in each order. One that it cannot be in is missing. */
export type Readings = Partial<Record<DateOrder, string>>;

/** English, German, French, Spanish and Dutch, by how their names start. */
const MONTHS = [
  /\b(?:jan|ene)/,
  /\bfe[bv]/,
  /\b(?:mar(?!di|tes)|mrz|mrt|maar)/,
  /\b(?:apr|avr|abr)/,
  /\b(?:ma[iy]|mei)/,
  /\b(?:jun|juin)/,
  /\b(?:jul|juil)/,
  /\b(?:aug|aou|ago)/,
  /\bsep/,
  /\bo[ck]t/,
  /\bnov/,
  /\b(?:de[cz]|dic)/,
];

const TIME_OF_DAY = /[t\s,]+\d{1,2}:\d\d.*$/;
const LONGEST_DATE = 60;

/** Undefined if the cell is no date. A date needs its year, which is never guessed. */
export function readDay(cell: string): Readings | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = foldLetters(cell).replace(TIME_OF_DAY, '');
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const month = MONTHS.findIndex((name) => name.test(text)) + 1;

  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) return certain(fromSerial(Number(first)));
  if (month && numbers.length === 2) {
    return certain(first.length === 4 ? day(first, month, second) : day(second, month, first));
  }
  if (numbers.length !== 3) return undefined;
  if (first.length === 4) return certain(day(first, second, third));

  const [dayFirst, monthFirst] = [day(third, second, first), day(third, first, second)];
  // Those who write dots put the day first.
  if (dayFirst && text.includes(`${first}.`)) return certain(dayFirst);
  return dayFirst || monthFirst ? { dayFirst, monthFirst } : undefined;
}

export const isAmbiguous = ({ dayFirst, monthFirst }: Readings) =>
  Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;

/** The order that the file's own dates prove, such as by a 31/01/2027. */
export function provenOrder(all: Readings[]): DateOrder | undefined {
  const notMonthFirst = all.some(({ monthFirst }) => !monthFirst);
  const notDayFirst = all.some(({ dayFirst }) => !dayFirst);
  if (notMonthFirst === notDayFirst) return undefined;
  return notMonthFirst ? 'dayFirst' : 'monthFirst';
}

export const dayIn = (order: DateOrder, readings: Readings) =>
  readings[order] ?? readings.dayFirst ?? readings.monthFirst ?? null;

const certain = (found: string | undefined) =>
  found ? { dayFirst: found, monthFirst: found } : undefined;

function day(year: string, month: number | string, dayOfMonth: string) {
  const pad = (part: number | string) => String(part).padStart(2, '0');
  const iso = `${year.length === 2 ? '20' : ''}${year}-${pad(month)}-${pad(dayOfMonth)}`;
  return calendarDay.safeParse(iso).data;
}

/** A date cell that lost its format shows the days since this one. */
const fromSerial = (days: number) =>
  new Date(Date.UTC(1899, 11, 30 + days)).toISOString().slice(0, 10);
