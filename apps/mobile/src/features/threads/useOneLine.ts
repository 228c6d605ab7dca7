import type { Assignee } from '@ttt/core/threads/assignees';
import { readAssignee } from '@ttt/core/threads/typed-assignee';
import { useState } from 'react';
import { useTypedDate } from '../dates/useTypedDate';

export type OneLine = ReturnType<typeof useOneLine>;

/** What "@Ben stock count by Friday" offers. The `overlay` lies over the form's own values. */
export function useOneLine(text: string, people: Assignee[]) {
  const [dismissed, setDismissed] = useState<string>();
  const [pickedId, pick] = useState<string>();
  const read = readAssignee(text, people);
  const candidates = read && read.words !== dismissed ? read.people : [];
  const assignee =
    candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === pickedId);
  const withoutName = read && assignee ? read.rest : text;

  const { typed, dismiss: dismissDay } = useTypedDate(withoutName);
  const date = typed?.hasDay ? typed : undefined;
  // A due date has no time, so words that name one stay in the subject.
  const subject = date?.rest && !date.time ? date.rest : withoutName;

  return {
    overlay: {
      ...(subject !== text && { subject }),
      ...(assignee && { assignee_id: assignee.id }),
      ...(date && { due_on: date.day }),
    },
    assignee,
    /** Whom the name could mean, until one is picked. */
    undecided: assignee ? [] : candidates,
    pick,
    dismissAssignee: () => setDismissed(read?.words),
    dismissDay,
  };
}
