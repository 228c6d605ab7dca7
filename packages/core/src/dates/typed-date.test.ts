import { DateTime, Settings } from 'luxon';
import { expect, test } from 'vitest';
import { readDate } from './typed-date.ts';

Settings.defaultZone = 'Europe/Berlin';
// A Tuesday afternoon.
const now = DateTime.fromISO('2027-01-05T14:10').toMillis();

test.each([
  ['call Ana tomorrow 9am', 'call Ana', '2027-01-06', '09:00'],
  ['call Ana  TOMORROW\u00a09AM', 'call Ana', '2027-01-06', '09:00'],
  ['stock count by Friday', 'stock count', '2027-01-08', undefined],
  ['Friday: stock count', 'stock count', '2027-01-08', undefined],
  ['stock count (Friday)', 'stock count', '2027-01-08', undefined],
  ['3 Feb', '', '2027-02-03', undefined],
  ['pay rent 5 Jan', 'pay rent', '2027-01-05', undefined],
  ['pay rent Tuesday', 'pay rent', '2027-01-05', undefined],
  ['pay rent 4 Jan', 'pay rent', '2028-01-04', undefined],
  ['VAT return 1 April 9:30', 'VAT return', '2027-04-01', '09:30'],
  ['pay INV-2027-0042 on 3 May', 'pay INV-2027-0042', '2027-05-03', undefined],
  ['check aisle 4 tomorrow', 'check aisle 4', '2027-01-06', undefined],
  ['send Q1 figures by 2027-03-31', 'send Q1 figures', '2027-03-31', undefined],
  ['buy sun cream on sat', 'buy sun cream', '2027-01-09', undefined],
  ['ring back in 2 hours', 'ring back', '2027-01-05', '16:10'],
  ['ring back in 3 days', 'ring back', '2027-01-08', undefined],
  ['ring back at 3', 'ring back', '2027-01-05', '15:00'],
  ['ring back 9am', 'ring back', '2027-01-06', '09:00'],
  ['ring back tomorrow morning', 'ring back', '2027-01-06', '09:00'],
  ['lock up tonight', 'lock up', '2027-01-05', '20:00'],
  ['rota next week', 'rota', '2027-01-11', undefined],
])('reads “%s”', (text, rest, day, time) => {
  const read = readDate(text, now, 'en-GB');
  expect(read).toMatchObject({ rest, day, time });
  expect(text.slice(read.start, read.end)).toBe(read.words);
});

test.each([
  'pay INV-2027-0042',
  'pay INV-2027-01-04',
  'invoice 2027-01-04',
  'invoice 12/03',
  'Q1 budget',
  'restock aisle 4',
  'aisle 4 may be wet',
  'may I have the keys',
  'sun cream',
  'put on sun cream',
  'fix the sat nav',
  'order 1/2 pallet',
  'order 5m cable',
  'book 2 day course',
  'hire a van for 2 days',
  'look at 5 samples',
  'refund 12.50',
  'support is 24/7',
  'file Monday’s notes',
  'March figures',
  'Black Friday sale',
  'bins out every Monday',
  'do it now',
  'night shift rota',
  `${'a '.repeat(300)}tomorrow`,
])('finds no date in “%s”', (text) => {
  expect(readDate(text, now, 'en-GB')).toBeUndefined();
});

test.each([
  ['en-GB', '2027-02-03'],
  ['de-DE', '2027-02-03'],
  ['en-US', '2027-03-02'],
])('3/2 in %s is %s', (locale, day) => {
  expect(readDate('audit by 3/2', now, locale)).toMatchObject({ words: 'by 3/2', day });
});
