import * as fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import { expect, test } from 'vitest';
import { readDate } from './typed-date.ts';

const zones = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);
const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2032, 0) });
const pieces = (
  'call Ana by on at in next 3 31 25:61 9am 9:30 Feb 30 2027-03-31 3/2 tomorrow tonight Friday ' +
  'week hours days noon 999999 ( ) , - . 請 👋 \u00a0 \n'
).split(' ');
const texts = fc
  .array(fc.constantFrom(...pieces), { maxLength: 8 })
  .map((words) => words.join(' '));

test('any text gives nothing, or a real day and the words that named it', () => {
  void fc.assert(
    fc.property(texts, instants, zones, (text, now, zone) => {
      Settings.defaultZone = zone;
      const read = readDate(text, now, 'en-GB');
      fc.pre(read !== undefined);
      expect(read.words).toBe(text.slice(read.start, read.end));
      expect(read.words).toMatch(/\w/);
      expect(`${read.day} ${read.time ?? '00:00'}`).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
      expect(DateTime.fromISO(read.day).isValid).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('days ahead are counted on the user’s calendar, at any hour and across clock changes', () => {
  void fc.assert(
    fc.property(instants, zones, fc.integer({ min: 1, max: 60 }), (now, zone, days) => {
      Settings.defaultZone = zone;
      const day = DateTime.fromMillis(now).plus({ days });
      for (const words of [
        `in ${days} days`,
        day.toISODate(),
        day.setLocale('en').toFormat('d MMMM'),
      ]) {
        expect(readDate(`pay rent ${words}`, now, 'en-GB')).toMatchObject({
          rest: 'pay rent',
          day: day.toISODate(),
        });
      }
    }),
    { numRuns: 300 },
  );
});
