import { expect, test } from 'vitest';
import { matchingPeople } from './assignees.ts';

const people = ['Zoë Lind', 'Søren', 'Łukasz'].map((name, index) => ({
  name,
  email: `desk${index}@firm.example`,
}));

test.each([
  ['zoe', ['Zoë Lind']],
  [' LIND  zoë ', ['Zoë Lind']],
  ['sor', ['Søren']],
  ['luk', ['Łukasz']],
  ['desk1@', ['Søren']],
  ['', ['Zoë Lind', 'Søren', 'Łukasz']],
  ['(', []],
])('"%s" finds %j', (typed, names) => {
  expect(matchingPeople(people, typed).map(({ name }) => name)).toEqual(names);
});
