import { instantOf } from '@ttt/core/dates/days';
import type { Task } from '@ttt/core/imports/mutations';
import type { TaskRow } from '@ttt/core/imports/task-list';
import type { Assignee } from '@ttt/core/threads/assignees';
import { statusLabel } from '@ttt/core/threads/statuses';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { statusLook } from '../threads/status-look';

/** With the month in words, so that it can be read one way only. */
export const spelledDay = (day: string) =>
  new Date(instantOf(day)).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

interface TaskPreviewRowProps {
  row: TaskRow;
  task: Partial<Task>;
  members: Assignee[];
}

/** What is still to be answered shows as the file has it. */
export function TaskPreviewRow({ row, task, members }: TaskPreviewRowProps) {
  const facts = [
    members.find(({ id }) => id === task.assignee_id)?.label ?? `${row.assignee}?`,
    row.due && `Due ${task.due_on ? spelledDay(task.due_on) : `${row.due.text}?`}`,
    row.private && 'Private',
    row.note.split('\n', 1)[0],
  ];
  return (
    <ListRow
      title={row.subject}
      subtitle={facts.filter(Boolean).join(' · ')}
      icon={task.status ? statusLook[task.status].icon : CircleQuestionMark}
      trailing={
        <Text
          variant="caption"
          weight="medium"
          color={task.status ? statusLook[task.status].tone : 'muted'}
        >
          {task.status ? statusLabel[task.status] : 'Status?'}
        </Text>
      }
    />
  );
}
