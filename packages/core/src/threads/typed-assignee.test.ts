import { expect, test } from 'vitest';
import { readAssignee } from './typed-assignee.ts';

const people = ['Ben Okafor', 'Benedict Ray', 'Łukasz Nowak', 'Sam Hill', 'Sam Lee', 'Zoë'].map(
  (name, index) => ({
    id: name,
    name,
    email: `p${index}@x.example`,
    isMe: false,
    label: name,
    hasNamesake: false,
  }),
);

test.each([
  ['@ben stock count', ['Ben Okafor'], 'stock count'],
  ['@Ben Okafor: stock count', ['Ben Okafor'], 'stock count'],
  ['@Ben o-rings', ['Ben Okafor'], 'o-rings'],
  ['stock count @zoe', ['Zoë'], 'stock count'],
  ['＠luk\u00a0stock count', ['Łukasz Nowak'], 'stock count'],
  ['meet @home with @zoe', ['Zoë'], 'meet @home with'],
  ['@sam lee rota', ['Sam Lee'], 'rota'],
  ['@sam rota', ['Sam Hill', 'Sam Lee'], 'rota'],
])('reads “%s”', (text, names, rest) => {
  const read = readAssignee(text, people);
  expect(read.people.map(({ name }) => name)).toEqual(names);
  expect(read.rest).toBe(rest);
});

test.each(['write to ann@ben.example', '3 boxes @ 5 each', '@nobody rota', '@', 'Ben rota'])(
  'finds nobody in “%s”',
  (text) => expect(readAssignee(text, people)).toBeUndefined(),
);
