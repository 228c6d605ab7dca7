import { expect, test } from 'vitest';
import { distinctNames } from './namesakes.ts';

const namesOf = (...people: [name: string, email: string, removed?: boolean][]) => {
  const names = distinctNames(
    people.map(([display_name, email, removed = false], place) => ({
      user_id: String(place),
      display_name,
      email,
      removed,
    })),
  );
  return people.map((_, place) => names.get(String(place)));
};

test('only namesakes get a part of their address', () => {
  expect(
    namesOf(['Zoë Lind', 'zoe@a.example'], ['Ben', 'ben@a.example'], ['zoe lind', 'zl@a.example']),
  ).toEqual(['Zoë Lind (zoe)', 'Ben', 'zoe lind (zl)']);
});

test('the whole address shows where its start is the same too', () => {
  expect(namesOf(['Sam', 'sam@a.example'], ['Sam', 'sam@b.example'])).toEqual([
    'Sam (sam@a.example)',
    'Sam (sam@b.example)',
  ]);
});

test('of two namesakes, only the one who has left is marked', () => {
  expect(namesOf(['Sam', 'old@a.example', true], ['Sam', 'new@a.example'])).toEqual([
    'Sam (old)',
    'Sam',
  ]);
});

test('deleted accounts get nothing', () => {
  expect(namesOf(['Former member', '', true], ['Former member', '', true])).toEqual([
    'Former member',
    'Former member',
  ]);
});
