import { dayAndTime } from '../dates/days.ts';
import { readDay } from './days.ts';
import { statusIn, yesOrNo } from './words.ts';

const share = (cell: string) =>
  /^\d{1,3}(?:[.,]\d+)?$/.test(cell) ? Number(cell.replace(',', '.')) : undefined;

/**
 * Reads the cells of a column that marks tasks as done: by a tick, a word, the day on which they
 * were, or how much of them is. Gives undefined for a cell that must be asked about.
 */
export function doneReader(column: string[]) {
  const today = dayAndTime(Date.now()).day;
  const whole = column.some((cell) => (share(cell) ?? 0) > 1) ? 100 : 1;
  return (cell: string): boolean | undefined => {
    const part = share(cell);
    if (part !== undefined) return part >= whole;
    const status = statusIn(cell);
    if (status === 'resolved') return undefined;
    return yesOrNo(cell) ?? (status ? status === 'finished' : hasCome(cell, today) || undefined);
  };
}

/** A day that is still to come is a plan. */
function hasCome(cell: string, today: string) {
  const { dayFirst, monthFirst } = readDay(cell) ?? {};
  return [dayFirst, monthFirst].some((day) => day && day <= today);
}
