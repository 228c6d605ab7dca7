// Brings the CSV library: load this module with `import()`.
import { unguardText } from '../exports/spreadsheet-text.ts';
import { MOST_BODY_CHARACTERS } from '../messages/limits.ts';
import { foldLetters } from '../search/words.ts';
import {
  characterCount,
  firstCharacters,
  id,
  multilineText,
  oneLineText,
  shortened,
} from '../text.ts';
import { MOST_SUBJECT_CHARACTERS } from '../threads/limits.ts';
import { readDay, type Readings } from './days.ts';
import { readTable, type Encoding } from './table.ts';
import { isBlank, saysYes, type Column } from './words.ts';

const ROWS_BETWEEN_FRAMES = 200;

const oneLine = oneLineText({ min: 0, max: Infinity });
const multiline = multilineText({ min: 0, max: Infinity });

/** A row as the file has it, before any question is answered. */
export interface TaskRow {
  line: number;
  /** Names the task, whoever imports it and however they answer. */
  key: string;
  /** The thread that it was exported from. */
  sourceId?: string;
  subject: string;
  assignee: string;
  email: string;
  status: string;
  due?: { text: string; readings: Readings };
  note: string;
  private: boolean;
}

export interface TaskList {
  rows: TaskRow[];
  /** The rows that cannot be imported. */
  problems: { line: number; subject: string; reason: string }[];
  unusedColumns: string[];
}

/** Fails with an `UnreadableFile`. */
export async function readTaskList(file: Blob, encoding: Encoding = 'utf-8'): Promise<TaskList> {
  const { header, columns, rows } = await readTable(file, encoding);
  const used = new Set(columns.values());
  const unusedColumns = header.filter((name, place) => name.trim() && !used.has(place));
  const list: TaskList = { rows: [], problems: [], unusedColumns };
  const twins = new Map<string, number>();

  for (const [place, { line, cells }] of rows.entries()) {
    if (place % ROWS_BETWEEN_FRAMES === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const cell = (column: Column) => unguardText((cells[columns.get(column) ?? -1] ?? '').trim());
    const overflows = cells.slice(header.length).some((extra) => extra.trim());
    const task = overflows ? 'It has more cells than the header.' : readRow(cell);
    if (typeof task === 'string') {
      list.problems.push({ line, subject: firstCharacters(cell('subject'), 120), reason: task });
      continue;
    }
    const twin = (twins.get(task.key) ?? 0) + 1;
    twins.set(task.key, twin);
    list.rows.push({ ...task, line, key: `${task.key}\n${twin}` });
  }
  return list;
}

/** The task, or what is wrong with it. */
function readRow(cell: (column: Column) => string): Omit<TaskRow, 'line'> | string {
  const value = (column: Column) => (isBlank(cell(column)) ? '' : oneLine.parse(cell(column)));
  const whole = oneLine.parse(cell('subject'));
  if (!whole) return 'It has no subject.';

  // A subject that is too long goes on in the note.
  const subject = shortened(whole, MOST_SUBJECT_CHARACTERS);
  const note = multiline.parse(subject === whole ? cell('note') : `${whole}\n\n${cell('note')}`);
  if (characterCount(note) > MOST_BODY_CHARACTERS) return 'Its note is over 5,000 characters.';

  const text = value('due');
  const readings = readDay(text);
  if (text && !readings) return `“${firstCharacters(text, 40)}” is not a date like 2027-01-31.`;

  const email = value('email');
  const assignee = value('assignee') || email;
  // In no order, so that 1/2 and 2/1 are one task.
  const dayParts = (readings?.dayFirst ?? readings?.monthFirst)?.split('-').sort();
  return {
    key: [foldLetters(subject), foldLetters(assignee), dayParts?.join()].join('\n'),
    sourceId: id.safeParse(cell('threadId')).data,
    subject,
    assignee,
    email,
    status: value('status'),
    due: readings && { text, readings },
    note,
    private: saysYes(cell('private')),
  };
}
