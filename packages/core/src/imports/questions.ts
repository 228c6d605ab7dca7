import { foldLetters } from '../search/words.ts';
import type { Assignee } from '../threads/assignees.ts';
import type { Status } from '../threads/tables.ts';
import { dayIn, isAmbiguous, provenOrder, type DateOrder } from './days.ts';
import type { Task } from './mutations.ts';
import type { TaskRow } from './task-list.ts';
import { knownStatus } from './words.ts';

/** People and statuses go by their folded text in the file. */
export interface Answers {
  order?: DateOrder;
  people: ReadonlyMap<string, string>;
  statuses: ReadonlyMap<string, Status>;
}

export const noAnswers: Answers = { people: new Map(), statuses: new Map() };

export interface Unknown {
  key: string;
  text: string;
  rows: number;
}

export type Questions = ReturnType<typeof questionsAbout>;

/** What the file leaves open. `task` gives a row as a thread, with gaps until all is answered. */
export function questionsAbout(rows: TaskRow[], members: Assignee[]) {
  const find = memberFinder(members);
  const dates = rows.flatMap(({ due }) => due ?? []);
  const proven = provenOrder(dates.map(({ readings }) => readings));
  const read = rows.map((row) => ({ row, member: find(row), status: knownStatus(row.status) }));

  return {
    date: proven ? undefined : dates.find(({ readings }) => isAmbiguous(readings)),
    people: tally(read.flatMap(({ row, member }) => (member ? [] : row.assignee))),
    statuses: tally(read.flatMap(({ row, status }) => (status ? [] : row.status))),

    task(place: number, answers: Answers): Partial<Task> {
      const { row, member, status } = read[place] ?? {};
      if (!row) return {};
      const readings = row.due?.readings;
      const order =
        proven ?? answers.order ?? (readings && isAmbiguous(readings) ? null : 'dayFirst');
      return {
        key: row.key,
        source_id: row.sourceId,
        subject: row.subject,
        assignee_id: member ?? answers.people.get(foldLetters(row.assignee)),
        status: status ?? answers.statuses.get(foldLetters(row.status)),
        due_on: readings ? (order ? dayIn(order, readings) : undefined) : null,
        note: row.note,
        private: row.private,
      };
    },
  };
}

export const unanswered = ({ date, people, statuses }: Questions, answers: Answers) =>
  Number(Boolean(date && !answers.order)) +
  people.filter(({ key }) => !answers.people.has(key)).length +
  statuses.filter(({ key }) => !answers.statuses.has(key)).length;

/** By address, or by a whole name that one member has. A row with nobody in it is mine. */
function memberFinder(members: Assignee[]) {
  // "Lind, Zoë" is Zoë Lind.
  const words = (name: string) =>
    foldLetters(name)
      .split(/[\s,@]+/)
      .filter(Boolean)
      .sort()
      .join(' ');
  const byEmail = new Map(members.map(({ email, id }) => [email, id]));
  const byName = new Map<string, string | undefined>();
  for (const { name, id } of members)
    byName.set(words(name), byName.has(words(name)) ? undefined : id);
  const me = members.find(({ isMe }) => isMe)?.id;

  return ({ assignee, email }: TaskRow) => {
    if (!assignee) return me;
    const address = (/<([^<>]+)>$/.exec(assignee)?.[1] ?? assignee).toLowerCase();
    return byEmail.get(address) ?? byEmail.get(email.toLowerCase()) ?? byName.get(words(assignee));
  };
}

function tally(texts: string[]): Unknown[] {
  const found = new Map<string, Unknown>();
  for (const text of texts) {
    const key = foldLetters(text);
    const entry = found.get(key) ?? { key, text, rows: 0 };
    entry.rows++;
    found.set(key, entry);
  }
  return [...found.values()];
}
