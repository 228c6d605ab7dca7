import { expect, test } from 'vitest';
import { changedQuietHours } from './quiet-hours.ts';

const nights = { quiet_from: 1140, quiet_to: 480, quiet_days: [7] };

test.each([
  [{}, {}],
  [{ quiet_days: [6, 7] }, { quiet_days: [6, 7] }],
  [{ quiet_to: 420 }, { quiet_from: 1140, quiet_to: 420 }],
])('changing %j saves %j', (edit, saved) => {
  expect(changedQuietHours(nights, { ...nights, ...edit })).toEqual(saved);
});
