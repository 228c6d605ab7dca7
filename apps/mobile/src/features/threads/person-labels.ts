import type { Assignee } from '@ttt/core/threads/assignees';

export const assigneeLabel = ({ name, isMe }: Assignee) => (isMe ? `${name} (you)` : name);

export const listOfNames = (people: Assignee[]) => people.map(({ label }) => label).join(', ');
