import { zodResolver } from '@hookform/resolvers/zod';
import { newThreadDraftKey } from '@ttt/core/drafts/drafts';
import type { Due } from '@ttt/core/due/actions';
import { written } from '@ttt/core/mentions/typed';
import { explainRefusal } from '@ttt/core/refusals';
import { newThreadForm, startThread } from '@ttt/core/threads/actions';
import { assignees } from '@ttt/core/threads/assignees';
import { resumeDraft, worthKeeping, type NewThreadDraft } from '@ttt/core/threads/draft';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { useDraftFiles } from '../attachments/useDraftFiles';
import { useAskToAdd } from '../participants/useAskToAdd';
import { withDroppedMail } from '../mail/with-dropped-mail';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useOneLine } from './useOneLine';

const check = zodResolver(newThreadForm);
/** What was read from the subject lies over the fields, which keep their values for an undo. */
const resolver: Resolver<NewThreadDraft, unknown, z.output<typeof newThreadForm>> = (
  values,
  overlay,
  options,
) => check(Object.assign({}, values, overlay), overlay, options);

interface NewThreadOptions {
  workspaceId: string;
  assigneeId?: string;
  onStarted: (threadId: string) => void;
}

export function useNewThreadForm({ workspaceId, assigneeId, onStarted }: NewThreadOptions) {
  const client = useClient();
  const draftKey = newThreadDraftKey(workspaceId);
  const files = useDraftFiles(draftKey);
  const people = useQuery(assignees, workspaceId);
  const [defaultValues] = useState(() =>
    resumeDraft(client.drafts.get(draftKey), people, assigneeId),
  );
  const [subject, setSubject] = useState(defaultValues.subject);
  const line = useOneLine(subject, people);
  const { control, handleSubmit, subscribe, setError, setFocus, setValue, getValues } = useForm<
    NewThreadDraft,
    unknown,
    z.output<typeof newThreadForm>
  >({
    resolver,
    context: line.overlay,
    defaultValues,
  });
  const [due_on = null, repeat = null] = useWatch({ control, name: ['due_on', 'repeat'] });
  const due = { due_on: line.overlay.due_on ?? due_on, repeat };

  /** Choosing another day than the typed one leaves the words in the subject. */
  function chooseDue(chosen: Due) {
    if (chosen.due_on !== line.overlay.due_on) {
      line.dismissDay();
      setValue('due_on', chosen.due_on);
    }
    setValue('repeat', chosen.repeat);
  }

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          setSubject(values.subject);
          client.drafts.set(draftKey, worthKeeping(values));
        },
      }),
    [client, draftKey, subscribe],
  );

  const { ask, question } = useAskToAdd('save');
  /** Adds to what has been typed. */
  const takeMail = (mail: { subject: string; body: string }) => {
    if (!getValues('subject').trim()) setValue('subject', mail.subject);
    setValue('body', [getValues('body'), mail.body].filter(Boolean).join('\n\n'));
  };

  // A second tap must not start a second thread.
  const started = useRef(false);
  const save = () =>
    handleSubmit(async (form) => {
      if (started.current) return;
      if (!people.some(({ id }) => id === form.assignee_id))
        return setError('assignee_id', { message: explainRefusal('no_such_member') });
      started.current = true;
      const participant_ids = [client.userId, form.assignee_id];
      const added = await ask(
        { workspace_id: workspaceId, private: form.private, participant_ids },
        written({ text: form.body, spans: form.spans }).mentions,
      );
      started.current = added !== undefined;
      if (!added) return;
      await files.ready();
      started.current = await attempt(
        startThread(client, workspaceId, form, files.current(), added).then((threadId) => {
          client.drafts.set(draftKey, undefined);
          onStarted(threadId);
        }),
      );
    })();

  return {
    control,
    files: withDroppedMail(files, takeMail),
    people,
    line,
    due,
    chooseDue,
    save,
    question,
    setFocus,
  };
}
