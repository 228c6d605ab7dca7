import { readFileSync } from 'node:fs';
import { findColumns, withMeaning } from '@ttt/core/imports/columns';
import { planImport } from '@ttt/core/imports/plan';
import { readRows } from '@ttt/core/imports/rows';
import { readTable } from '@ttt/core/imports/table';
import { expect, test, vi } from 'vitest';

vi.setSystemTime('2027-01-05');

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

/** As Zoë sees it in an empty workspace. `meanings` go by heading, `answers` by kind of question. */
async function read(content, { encoding, meanings = {}, answers = {} }: any = {}) {
  const table = await readTable(new Blob([content]), encoding);
  let columns = findColumns(table, members);
  for (const [name, meaning] of Object.entries(meanings))
    columns = withMeaning(columns, table.header.indexOf(name), meaning);
  const list = { ...(await readRows(table, columns, 'zoe')), earlier: () => [] };
  const planWith = (given) =>
    planImport(list, new Map(given), { members, me: 'zoe', today: '2027-01-05' });
  const plan = planWith(planWith([]).questions.map(({ id, kind }) => [id, answers[kind]]));
  const tasks = plan.fresh.map(({ task }) => task);
  return {
    ...plan,
    tasks,
    facts: tasks.map((it) => [it.subject, it.assignee_id, it.status, it.due_on, it.note]),
    columns: Object.fromEntries(columns.map(({ name, meaning }) => [name, meaning])),
    doubts: Object.fromEntries(
      columns.flatMap(({ name, doubt }) => (doubt ? [[name, doubt]] : [])),
    ),
    open: plan.questions.filter(({ answer }) => !answer).map(({ kind, text }) => `${kind} ${text}`),
  };
}

test.each([
  ['plain.csv', 'utf-8'],
  ['german-excel.csv', 'windows-1252'],
  ['unicode-text.txt', 'utf-8'],
  ['fenced.csv', 'utf-8'],
  ['stray-nul.csv', 'utf-8'],
] as const)('%s gives the same four tasks, with no question', async (name, encoding) => {
  const { facts, questions, doubts } = await read(fixture(name), { encoding });

  expect([questions, doubts]).toEqual([[], {}]);
  expect(facts).toEqual([
    ['Quote for Müller', 'zoe', 'in_progress', '2027-01-31', 'Call first, then write'],
    ['Van insurance', 'ben', 'finished', '2027-02-03', ''],
    ['Stock count', 'ben', 'resolved', '2027-03-15', 'Aisles 1 to 4\nThen the "cold" room'],
    ['Renew lease', 'zoe', 'in_progress', null, 'Café on the corner'],
  ]);
});

const van = (owner, note) => ['Service the van', owner, 'in_progress', '2027-02-15', note];
const permit = (due) => ['Renew permit', 'zoe', 'finished', due, expect.any(String)];

test.each(
  Object.entries({
    'asana.csv': [
      van('ben', 'Brakes squeak\n\nProjects: Fleet'),
      permit('2026-10-19'),
      ['Order pads', 'ben', 'in_progress', null, 'Parent task: Service the van'],
    ],
    'todoist.csv': [
      van('ben', 'Brakes squeak\n\nSection: Fleet\n\nGarage is booked'),
      ['Wash the van', 'zoe', 'in_progress', null, 'DATE: every monday\n\nSection: Fleet'],
    ],
    'trello.csv': [
      van('ben', 'Brakes squeak\n\nLabels: Fleet (blue)\nList Name: Doing'),
      permit(null),
    ],
    'planner.csv': [
      van(
        'ben',
        'Brakes squeak\n\nBucket Name: Fleet\nChecklist Items: Order pads;Fit pads\n\nAlso assigned: Max Roth',
      ),
    ],
    'outlook.csv': [permit('2026-10-19'), van('zoe', 'Categories: Fleet')],
  }),
)('%s is read as its tool means it, with no question left open', async (name, expected) => {
  const { facts, open, doubts } = await read(fixture(name));
  expect([open, doubts]).toEqual([[], {}]);
  expect(facts).toEqual(expected);
});

test.each([
  'Aufgabe;Zuständig;Fälligkeitsdatum;Beschreibung;Privat;Erledigt\nA;Ben Okafor;20.1.2027;N;Ja;Nein\nB;;;;Nein;WAHR',
  'Tarea;Asignado a;Fecha límite;Descripción;Privado;Hecho\nA;Ben Okafor;20/1/2027;N;Sí;No\nB;;;;No;x',
  'Tâche;Responsable;Date d’échéance;Commentaire;Privé;Terminé\nA;Ben Okafor;20/1/2027;N;Oui;Non\nB;;;;Non;✓',
  'Task;Owner;Due;Note;Private;% Complete\nA;Ben Okafor;20/1/2027;N;TRUE;1\nB;;;;Nein;100',
])('headings, and yes and no, are known: %s', async (list) => {
  expect((await read(list)).tasks).toMatchObject([
    { assignee_id: 'ben', due_on: '2027-01-20', note: 'N', private: true, status: 'in_progress' },
    { private: false, status: 'finished' },
  ]);
});

test.each([
  ['Date', '2026-11-02', ['due']],
  ['Target', '3 Feb 2027', ['due']],
  ['Archived', 'true', ['done']],
  ['Completion date', '2026-11-02', ['due', 'done']],
  ['Stage', 'Done', ['done']],
  ['Visibility', 'Managers', ['private']],
  ['Access', 'Confidential', ['private']],
  ['Notes (confidential)', 'Pay rise', ['private']],
  ['Klaar', 'ja', ['done', 'private']],
  ['Name', 'Ben', ['assignee']],
  ['Labels', '"hr, confidential"', ['private']],
  ['Signed off', '2026-11-02', ['due', 'done']],
  ['Public', 'no', ['private']],
  ['Visible to all', 'no', ['private']],
  ['Open', 'no', ['done']],
])('a column “%s” with “%s” is asked about', async (name, cell, possible) => {
  const { doubts, columns } = await read(`Task,${name}\nA,${cell}\nB,`);
  expect(doubts).toEqual({ [name]: [...possible, 'note', 'none'] });
  expect(columns[name]).toBeUndefined();
});

test('a yes or no is asked about under a heading that says the opposite', async () => {
  const list = 'Task,Öffentlich,Not done\nA,ja,x\nB,nein,';
  const { open } = await read(list, { meanings: { Öffentlich: 'private', 'Not done': 'done' } });
  expect(open).toEqual(['done x', 'private ja', 'done ', 'private nein']);
});

test('a task is not done on a day that is still to come, unless the user says so', async () => {
  const { open, tasks } = await read('Task,Completed\nA,2027-01-05\nB,2027-02-01');
  expect([tasks[0].status, open]).toEqual(['finished', ['done 2027-02-01']]);
});

test('an empty column, or one of numbers, does not settle what its heading names', async () => {
  const { doubts, columns } = await read('Item,Owner,Lead,Due,Date\n7,,Ben,,2027-03-01');
  expect(Object.keys(doubts)).toEqual(['Lead', 'Date']);
  expect(columns.Item).toBe('none');
});

test('any column can be given another meaning', async () => {
  const list = 'Job,Status,Client,Date,Due\nA,To do,Acme,2027-03-01,2027-04-01';
  const { facts, columns } = await read(list, {
    meanings: { Job: 'subject', Client: 'note', Date: 'due' },
  });
  expect(facts).toEqual([['A', 'zoe', 'in_progress', '2027-03-01', 'Client: Acme']]);
  expect(columns.Due).toBe('none');
});

test('a named owner beats any address, and the only member who fits is proposed', async () => {
  const { tasks, questions } = await read(
    'Task,Owner,Email,Assignee e-mail\nA,Ben Okafor,zoe@example.com,zoe@example.com\nB,Ben,zoe@example.com,\nC,Kim,,kim2@example.com',
  );
  expect(tasks.map((it) => it.assignee_id)).toEqual(['ben', 'ben', 'kim2']);
  expect(questions).toMatchObject([{ kind: 'person', text: 'Ben', answer: 'ben' }]);
});

test('unclear cells are asked about, once each, and stay open until answered', async () => {
  const list =
    'Task,Who,Status,Due,Private,Done\nA,Bob,Blocked,01/02/2027,maybe,half\nB,BOB,,20 Jan,,\nC,Kim,,29 Feb,,';
  const before = await read(list);
  expect(before.open).toEqual([
    'done half',
    'status Blocked',
    'person Bob',
    'order 01/02/2027',
    'private maybe',
    'year 20 Jan',
    'person Kim',
  ]);
  expect(before.tasks[0]).toMatchObject({
    assignee_id: undefined,
    status: undefined,
    due_on: undefined,
    private: undefined,
  });

  const answers = {
    done: 'no',
    status: 'resolved',
    person: 'ben',
    order: 'monthFirst',
    private: 'yes',
    year: '2027',
  };
  expect((await read(list, { answers })).tasks).toMatchObject([
    { assignee_id: 'ben', status: 'resolved', due_on: '2027-01-02', private: true },
    { due_on: '2027-01-20' },
    { due_on: null, note: 'Due: 29 Feb' },
  ]);
});

test.each([
  ['03.02.2027', '', '2027-02-03'],
  ['03.02.2027', '01.31.2027', '2027-03-02'],
  ['03/02/2027', '31/01/2027', '2027-02-03'],
  ['03/02/2027', '31/01/2027\nC,01/31/2027', undefined],
])('%s beside “%s” is %s', async (cell, other, day) => {
  expect((await read(`Task,Due\nA,${cell}\nB,${other}`)).tasks[0].due_on).toBe(day);
});

test('a due cell that is no day stays in the note, unless its row is to be skipped', async () => {
  const list = 'Task,Due\nA,ASAP';
  expect((await read(list)).facts).toEqual([['A', 'zoe', 'in_progress', null, 'Due: ASAP']]);
  expect((await read(list, { answers: { notDay: 'skip' } })).leftOut).toEqual([
    { line: 2, subject: 'A', reason: '“ASAP” is not a day.' },
  ]);
});

test('quotation marks that enclose no whole cell are text', async () => {
  const { tasks } = await read(
    'Task,Note\nCut 2" pipe,"a,""b"" c"\n"Big, red" door, "x, y" \n"One" more,"Two" more',
  );
  expect(tasks.map(({ subject, note }) => [subject, note])).toEqual([
    ['Cut 2" pipe', 'a,"b" c'],
    ['"Big, red" door', 'x, y'],
    ['"One" more', '"Two" more'],
  ]);
});

test('each row that is left out is named, and a long subject loses nothing', async () => {
  const long = 'word '.repeat(40).trim();
  const lines = [
    'To do',
    'Subject,Note',
    ',Lost',
    'C,x,y',
    'Subject,Note',
    `D,${'n'.repeat(5001)}`,
    long,
    'Total,6',
  ];
  const { leftOut, tasks } = await read(lines.join('\n'));
  expect(leftOut.map(({ line, subject, reason }) => `${line} ${subject}: ${reason}`)).toEqual([
    '1 To do: It stands above the header.',
    '3 Lost: It has no subject.',
    '4 C: It has more cells than the header.',
    '5 Subject: It repeats the header.',
    '6 D: Its note is over 5,000 characters.',
    '8 Total: It is a total.',
  ]);
  expect(tasks).toMatchObject([{ subject: `${long.slice(0, 119)}…`, note: long }]);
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
