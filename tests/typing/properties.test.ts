import { dayAndTime } from '@ttt/core/dates/days';
import * as fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import { expect, test } from 'vitest';
import { commands, ordinary } from './subjects.ts';
import { subjectOf, titleOf } from './support.ts';

const zones = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);
const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2032, 0) });
const fragments = [
  ...'call Ana oak by due before on at in for from the next every week days or @ben @sam #shop'.split(
    ' ',
  ),
  ...'3 15th 31 25:61 9am 9:30 Feb 2027-03-31 3/2 today tomorrow tonight Friday sat noon'.split(
    ' ',
  ),
  ...'999999 ( ) , - . : 請 👋 \u00a0 \n'.split(' '),
  'by Friday',
  'in two weeks',
  'every Monday',
];
const written = fc.constantFrom(...ordinary, ...commands.map(([line]) => line));
const typedLines = fc
  .array(fc.oneof({ arbitrary: fc.constantFrom(...fragments), weight: 5 }, written), {
    maxLength: 6,
  })
  .map((parts) => parts.join(' '));

const wordsOf = (text = ''): string[] =>
  text.match(/[\p{L}\p{N}\p{Extended_Pictographic}]+/gu) ?? [];

/** What is left of `words` once each of `others` has been taken out once. */
const less = (words: string[], others: string[]) =>
  others.reduce(
    (left, word) => (left.includes(word) ? left.toSpliced(left.indexOf(word), 1) : left),
    words,
  );

const readers = {
  subject(line, options) {
    const { subject, assignee, due, offered } = subjectOf(line, options);
    const days = [...(due?.options ?? []).map(({ day }) => day), ...offered.days];
    return { saved: subject, chips: [assignee, due].filter(Boolean), days };
  },
  reminder(line, options) {
    const { title, when, offered } = titleOf(line, options);
    const days = [...(when?.options ?? []), ...offered].map(({ day }) => day);
    return { saved: title, chips: [when].filter(Boolean), days };
  },
};

test.each(Object.entries(readers))(
  'a %s and its chips hold every typed word, and name no day in the past',
  (_, read) => {
    void fc.assert(
      fc.property(typedLines, instants, zones, (line, now, zone) => {
        Settings.defaultZone = zone;
        const { saved, chips, days } = read(line, { now });
        const onChips = chips.filter(({ chosen }) => chosen).flatMap(({ words }) => wordsOf(words));
        expect(less(wordsOf(line), [...wordsOf(saved), ...onChips])).toEqual([]);
        expect(less(wordsOf(saved), wordsOf(line))).toEqual([]);
        for (const day of days)
          expect(DateTime.fromISO(day).isValid && day >= dayAndTime(now).day).toBe(true);

        const answers = Object.fromEntries(chips.map(({ words }) => [words, null]));
        expect(read(line, { now, answers })).toMatchObject({ saved: line, chips: [] });
        expect(read(line, { now, given: line })).toEqual({ saved: line, chips: [], days: [] });
      }),
      { numRuns: 1000 },
    );
  },
);

test('any day ahead is read back, at any hour and across clock changes', () => {
  void fc.assert(
    fc.property(instants, zones, fc.integer({ min: 1, max: 27 }), (now, zone, days) => {
      Settings.defaultZone = zone;
      const day = DateTime.fromMillis(now, { locale: 'en' }).plus({ days });
      const formats = ['yyyy-MM-dd', 'd MMMM', 'cccc d MMM', "ccc d'th'", "'the' d'th'", 'd/M/yy'];
      for (const words of [`in ${days} days`, ...formats.map((f) => `by ${day.toFormat(f)}`)]) {
        const { subject, due } = subjectOf(`pay rent ${words}`, { now });
        expect([subject, due?.chosen?.day]).toEqual(['pay rent', day.toISODate()]);
      }
    }),
    { numRuns: 200 },
  );
});
