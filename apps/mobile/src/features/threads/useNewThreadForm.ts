import { zodResolver } from '@hookform/resolvers/zod';
import { newThreadDraftKey } from '@ttt/core/drafts/drafts';
import { explainRefusal } from '@ttt/core/refusals';
import { newThreadForm, startThread } from '@ttt/core/threads/actions';
import { assignees } from '@ttt/core/threads/assignees';
import { resumeDraft, worthKeeping } from '@ttt/core/threads/draft';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDraftFiles } from '../attachments/useDraftFiles';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

const resolver = zodResolver(newThreadForm);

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
  const { control, handleSubmit, subscribe, setError, setFocus } = useForm({
    resolver,
    defaultValues,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => client.drafts.set(draftKey, worthKeeping(values)),
      }),
    [client, draftKey, subscribe],
  );

  // A second tap must not start a second thread.
  const started = useRef(false);
  const save = () =>
    handleSubmit(async (form) => {
      if (started.current) return;
      if (!people.some(({ id }) => id === form.assignee_id))
        return setError('assignee_id', { message: explainRefusal('no_such_member') });
      started.current = true;
      await files.ready();
      started.current = await attempt(
        startThread(client, workspaceId, form, files.current()).then((threadId) => {
          client.drafts.set(draftKey, undefined);
          onStarted(threadId);
        }),
      );
    })();

  return { control, files, people, save, setFocus };
}
