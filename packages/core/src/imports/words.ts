import { foldLetters } from '../search/words.ts';
import type { Status } from '../threads/tables.ts';

/** Without case, accents, spaces or punctuation. */
const bare = (text: string) => foldLetters(text).replace(/[^\p{L}\p{N}]/gu, '');

const spellings = (list: string) => list.split(',').map(bare);

/** What each column may be called, the surest name first. */
const HEADINGS = {
  subject: spellings(
    'subject, task, task name, title, summary, to do, action, item, topic, betreff, aufgabe, titel, sujet, tâche, titre, asunto, tarea, name',
  ),
  assignee: spellings(
    'assignee, assigned to, assigned, owner, responsible, who, person, zuständig, verantwortlich, bearbeiter, responsable, assigné à',
  ),
  email: spellings('assignee e-mail, e-mail'),
  status: spellings('status, state, progress, statut, état, estado'),
  due: spellings(
    'due date, due, due on, due by, deadline, fällig, fällig am, fälligkeit, frist, termin, échéance, vencimiento, date, datum',
  ),
  note: spellings(
    'note, notes, description, details, comment, comments, notiz, notizen, bemerkung, beschreibung, commentaire, nota, notas',
  ),
  private: spellings('private'),
  threadId: spellings('thread id'),
};

export type Column = keyof typeof HEADINGS;

/** Where each known column is, if the row is a header. */
export function findColumns(row: string[]): Map<Column, number> {
  // "Due date (optional)"
  const headings = row.map((cell) => bare(cell.replace(/[([].{0,40}[)\]]\s*$/, '')));
  const columns = new Map<Column, number>();
  for (const [column, names] of Object.entries(HEADINGS) as [Column, string[]][]) {
    const name = names.find((known) => headings.includes(known));
    if (name) columns.set(column, headings.indexOf(name));
  }
  return columns;
}

const STATUSES: [Status, string[]][] = [
  [
    'in_progress',
    spellings(
      'in progress, open, to do, new, not started, started, doing, ongoing, active, pending, offen, in arbeit, en cours, à faire',
    ),
  ],
  ['resolved', spellings('resolved, in review, gelöst, résolu')],
  [
    'finished',
    spellings('finished, done, complete, completed, closed, erledigt, fertig, terminé, hecho'),
  ],
];

/** Undefined for a word that must be asked about. */
export function knownStatus(cell: string): Status | undefined {
  const word = bare(cell);
  return cell ? STATUSES.find(([, words]) => words.includes(word))?.[0] : 'in_progress';
}

/** A cell that says "nothing". */
export const isBlank = (cell: string) => /^(?:\p{Pd}*|#?n\/a|none|null|tbd)$/iu.test(cell);

/** Anything but a clear no keeps a thread private. */
export const saysYes = (cell: string) => !isBlank(cell) && !/^(?:no|n|false|0)$/i.test(cell);
