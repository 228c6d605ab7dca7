import { z } from 'zod';
import { spans } from '../mentions/typed.ts';
import { dueOn, repeat } from './mutations.ts';

const stored = z.object({
  subject: z.string(),
  body: z.string(),
  spans: spans.optional(),
  assignee_id: z.string(),
  private: z.boolean().optional(),
  due_on: dueOn.optional(),
  repeat: repeat.optional(),
});

export type NewThreadDraft = z.output<typeof stored>;

/** The New thread form as it was left. `assigneeId` wins over its choice, if that person can be had. */
export function resumeDraft(
  saved: unknown,
  people: { id: string; isMe: boolean }[],
  assigneeId?: string,
): NewThreadDraft {
  const draft = stored.safeParse(saved).data;
  const find = (id: string | undefined) => people.find((person) => person.id === id);
  const assignee = find(assigneeId) ?? find(draft?.assignee_id) ?? people.find(({ isMe }) => isMe);
  return { subject: '', body: '', ...draft, assignee_id: assignee?.id ?? '' };
}

/** A form with no text is not worth keeping. */
export const worthKeeping = (draft: NewThreadDraft) =>
  draft.subject.trim() || draft.body.trim() ? draft : undefined;
