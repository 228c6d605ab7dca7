import { importTasks, readTaskList } from '@ttt/core/imports/actions';
import { findColumns } from '@ttt/core/imports/columns';
import { planImport } from '@ttt/core/imports/plan';
import { readTable } from '@ttt/core/imports/table';
import { assignees } from '@ttt/core/threads/assignees';

/** What the preview shows. `answer` is given each question, and may answer it. */
export async function previewCsv({ client }, ws, csv, answer = (_question) => undefined) {
  const table = await readTable(new Blob([csv]));
  const members = assignees(client.view, ws);
  const list = await readTaskList(client, ws, table, findColumns(table, members));
  const setting = { members, me: client.userId, today: '2027-01-05' };
  const { questions } = planImport(list, new Map(), setting);
  return planImport(list, new Map(questions.map((it) => [it.id, answer(it)])), setting);
}

export async function importCsv(device, ws, csv, answer?) {
  const plan = await previewCsv(device, ws, csv, answer);
  const tasks = plan.fresh.map(({ task }) => task);
  await importTasks(device.client, ws, tasks);
  return plan;
}
