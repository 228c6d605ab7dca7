import { statusLabel } from '../threads/statuses.ts';
import type { Earlier, EarlierThread } from './earlier.ts';
import { Matching } from './matching.ts';
import type { Task } from './mutations.ts';
import { Interview, type Answers } from './questions.ts';
import type { Skipped } from './rows.ts';
import type { TaskRow } from './task-row.ts';
import { taskMaker, type Setting } from './tasks.ts';

/** A file under one choice of its columns' meanings. */
export interface TaskList {
  rows: TaskRow[];
  skipped: Skipped[];
  earlier: Earlier;
}

export type Plan = ReturnType<typeof planImport>;

/** What an import would do. Each row ends in one of `fresh`, `leftOut` and `known`. */
export function planImport(list: TaskList, answers: Answers, setting: Setting) {
  const { rows, earlier } = list;
  const matching = new Matching(rows, earlier, setting.me);
  const interview = new Interview(answers);
  const taskOf = taskMaker(rows, interview, setting);
  // A row that is recognised as it stands raises no question.
  const knownTaskOf = taskMaker(rows, new Interview(answers), setting);

  const leftOut = [...list.skipped];
  const known: Skipped[] = [];
  const skip = (into: Skipped[], { line, subject }: TaskRow, reason: string) =>
    into.push({ line, subject, reason });

  const tasks = new Map<TaskRow, Partial<Task>>();
  for (const row of rows) {
    const isKnown = matching.threads.has(row);
    const task = (isKnown ? knownTaskOf : taskOf)(row);
    if (typeof task !== 'string') tasks.set(row, task);
    else if (isKnown) tasks.set(row, {});
    else skip(leftOut, row, task);
  }

  const unsure = matching.finish(tasks);
  const fresh: { row: TaskRow; task: Partial<Task> }[] = [];
  for (const [row, task] of tasks) {
    const thread = matching.threads.get(row);
    const doubt = unsure.get(row);
    const text = [row.subject, row.note.split('\n', 1)[0]].filter(Boolean).join(': ');
    if (thread) skip(known, row, alreadyHere(task, thread));
    else if (doubt && interview.ask(doubt, row.key, { text }) === 'skip')
      skip(known, row, `Already here, with another ${doubt === 'renamed' ? 'subject' : 'note'}.`);
    else fresh.push({ row, task });
  }

  leftOut.sort((a, b) => a.line - b.line);
  return { fresh, leftOut, known, questions: interview.questions };
}

/** An import changes no thread, so the user must hear where the row says something else. */
function alreadyHere(task: Partial<Task>, thread: EarlierThread) {
  if (task.private && !thread.private) return 'Already here, and not private.';
  if (task.status && task.status !== thread.status)
    return `Already here, and stays ${statusLabel[thread.status]}.`;
  return 'Already here.';
}
