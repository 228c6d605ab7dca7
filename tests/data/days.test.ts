import { nearestYear, readDay } from '@ttt/core/imports/days';
import { expect, onTestFinished, test, vi } from 'vitest';

vi.setSystemTime('2027-01-05');

test.each([
  '2027/2/3',
  '20270203',
  '46421',
  '2027-02-03 09:00',
  '2027-02-03 10:00-11:00',
  '2027-02-03T09:00:00.000',
  '3 Feb 2027 9am - 5pm',
  '3. Feb. 2027 9:30 Uhr',
  '3/Feb/2027 9h30',
  '3 Feb 2027 9:30 a.m. CET',
  'Wed Feb 03 2027 00:00:00 GMT+0100 (Central European Standard Time)',
  '3-Feb-27',
  '03/Feb/27 12:00 AM',
  'Wednesday, February 3rd, 2027',
  'Wed 3 Feb 2027 at 10am',
  'Mittwoch, 3. Februar 2027 um 10 Uhr',
  'mercredi 3 février 2027',
  'mar. 3 de febrero de 2027',
  'by the 3rd of Feb 2027',
  '2027年2月3日',
])('%s is 3 February', (cell) => {
  expect(readDay(cell)).toEqual({ dayFirst: '2027-02-03', monthFirst: '2027-02-03' });
});

test.each(['15 Jan', '15 Jan 10am', 'Jan 15, 10:30', 'Fri 15 Jan 10.30 am', '15.1.', '15/01'])(
  '%s has no year',
  (cell) => {
    expect(readDay(cell)).toMatchObject({ dayFirst: '2000-01-15', yearless: true });
  },
);

test.each([
  '10-12 Feb',
  '10-12 Feb 2027',
  'Feb 20-28',
  '10-12',
  '15 Jan 10:00 - 17 Jan 12:00',
  '15/01/2027 10:00 (or in March)',
  '15 Jan 2027 3 hours',
  '15.01.2027 10:00 - 17.01.2027',
  '15 Oct 10am - 17 Oct',
  '15 Jan 10',
  'Feb 2027',
  '31/02/2027',
  '3 market 27',
  'after 3 Feb 2027',
  '1 2 or 3',
  'tomorrow',
  'Friday',
])('%s is no day', (cell) => {
  expect(readDay(cell)).toBeUndefined();
});

test.each([
  ['Europe/Berlin', '2027-03-10T23:30:00.000Z', '2027-03-11'],
  ['America/New_York', '2027-03-10T23:30:00.000Z', '2027-03-10'],
  ['America/New_York', '2027-03-10 02:00:00 +0100', '2027-03-09'],
  ['America/New_York', 'Wed Mar 10 2027 00:00:00 GMT+0000 (GMT)', '2027-03-10'],
  ['Asia/Tokyo', '2027-03-10 23:30', '2027-03-10'],
])('in %s, %s is due on %s', (zone, cell, day) => {
  vi.stubEnv('TZ', zone);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(readDay(cell).dayFirst).toBe(day);
});

test('the nearest year crosses New Year in both directions', () => {
  expect(nearestYear('2000-12-20', '2027-01-05')).toBe(2026);
  expect(nearestYear('2000-03-01', '2027-01-05')).toBe(2027);
  expect(nearestYear('2000-01-10', '2027-11-20')).toBe(2028);
});
