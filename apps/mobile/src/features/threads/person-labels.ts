import type { Assignee } from '@ttt/core/threads/assignees';

export const assigneeLabel = ({ name, isMe }: Assignee) => (isMe ? `${name} (you)` : name);

/** For a sentence. An address tells namesakes apart. */
export const listOfNames = (people: Assignee[]) =>
  people
    .map(({ name, email, hasNamesake }) => (hasNamesake ? `${name} (${email})` : name))
    .join(', ');
