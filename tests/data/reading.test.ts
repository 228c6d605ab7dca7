import { readFileSync } from 'node:fs';
import { readDay } from '@ttt/core/imports/days';
import { noAnswers, questionsAbout, unanswered } from '@ttt/core/imports/questions';
import { readTaskList } from '@ttt/core/imports/task-list';
import { expect, test } from 'vitest';

const person = (id, name, email) => ({
  id,
  name,
  label: name,
  email,
  isMe: id === 'zoe',
  hasNamesake: false,
});
const members = [
  person('zoe', 'Zoë Lind', 'zoe@example.com'),
  person('ben', 'Ben Okafor', 'ben@example.com'),
  person('kim1', 'Kim', 'kim1@example.com'),
  person('kim2', 'Kim', 'kim2@example.com'),
];
const fixture = (name) => new Blob([readFileSync(`${import.meta.dirname}/fixtures/${name}`)]);
const read = (text) => readTaskList(new Blob([text]));

test.each([
  ['plain.csv', 'utf-8'],
  ['german-excel.csv', 'windows-1252'],
  ['unicode-text.txt', 'utf-8'],
  ['fenced.csv', 'utf-8'],
  ['stray-nul.csv', 'utf-8'],
] as const)('%s gives the same four tasks, with no question', async (name, encoding) => {
  const { rows, problems } = await readTaskList(fixture(name), encoding);
  const questions = questionsAbout(rows, members);
  const tasks = rows.map((_, place) => questions.task(place, noAnswers));

  expect(problems).toEqual([]);
  expect(unanswered(questions, noAnswers)).toBe(0);
  expect(tasks.map((t) => [t.subject, t.assignee_id, t.status, t.due_on, t.note])).toEqual([
    ['Quote for Müller', 'zoe', 'in_progress', '2027-01-31', 'Call first, then write'],
    ['Van insurance', 'ben', 'finished', '2027-02-03', ''],
    ['Stock count', 'ben', 'resolved', '2027-03-15', 'Aisles 1 to 4\nThen the "cold" room'],
    ['Renew lease', 'zoe', 'in_progress', null, 'Café on the corner'],
  ]);
});

test.each([
  '2027/2/3',
  '20270203',
  '2027-02-03T09:00:00Z',
  '3-Feb-27',
  'Wednesday, February 3rd, 2027',
  'mardi 3 février 2027',
  '2027年2月3日',
  '3. 2. 2027',
])('%s is 3 February', (cell) => {
  expect(readDay(cell)).toEqual({ dayFirst: '2027-02-03', monthFirst: '2027-02-03' });
});

test('ambiguous dates, unknown people, namesakes and unknown statuses are asked about', async () => {
  const { rows } = await read('Task,Who,Status,Due\nA,Bob,Blocked,01/02/2027\nB,BOB,,\nC,Kim,,');
  const questions = questionsAbout(rows, members);
  expect(questions).toMatchObject({
    date: { text: '01/02/2027' },
    people: [
      { text: 'Bob', rows: 2 },
      { text: 'Kim', rows: 1 },
    ],
    statuses: [{ text: 'Blocked' }],
  });
  expect(questions.task(0, noAnswers).due_on).toBeUndefined();
  expect(
    questions.task(0, {
      order: 'monthFirst',
      people: new Map([['bob', 'ben']]),
      statuses: new Map([['blocked', 'resolved']]),
    }),
  ).toMatchObject({ due_on: '2027-01-02', assignee_id: 'ben', status: 'resolved' });
});

test('a row that cannot be taken is named, and a long subject loses nothing', async () => {
  const long = 'word '.repeat(40).trim();
  const lines = [
    'A,31/02/2027',
    'B,3 Feb',
    ',2027-01-01',
    'C,,,x,y',
    `D,,${'n'.repeat(5001)}`,
    long,
  ];
  const list = await read(['Subject,Due,Note,Priority', ...lines].join('\n'));
  expect(list.problems.map(({ line }) => line)).toEqual([2, 3, 4, 5, 6]);
  expect(list.rows).toMatchObject([{ subject: `${long.slice(0, 119)}…`, note: long }]);
  expect(list.unusedColumns).toEqual(['Priority']);
});

test.each([
  ['is empty', ''],
  ['not a CSV', 'PK\x03\x04\x14\0\x06\0'],
  ['not UTF-8', fixture('german-excel.csv')],
  ['No column', 'Quote,Ben\nLease,Ana'],
  ['no rows', 'Subject,Note\n'],
  ['Row 3 has a quotation mark', 'Subject,Note\nA,\nB,"open\nC,'],
  ['5,000 rows', `Subject\n${'A\n'.repeat(5001)}`],
  ['10 MB', new Uint8Array(10 * 1024 * 1024 + 1)],
])('a refusal names its cause: %s', async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause);
});
