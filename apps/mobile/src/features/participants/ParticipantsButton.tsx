import { addPeople, removePerson } from '@ttt/core/participants/actions';
import { outsiders } from '@ttt/core/participants/queries';
import type { Assignee } from '@ttt/core/threads/assignees';
import type { Thread } from '@ttt/core/threads/tables';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { countOf } from '../../ui/words';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { AssigneeSheet } from '../threads/AssigneeSheet';
import { ParticipantsSheet } from './ParticipantsSheet';

/** The lock in a private thread's header, and the sheets behind it. */
export function ParticipantsButton({ thread, onLeft }: { thread: Thread; onLeft: () => void }) {
  const client = useClient();
  const others = useQuery(outsiders, thread);
  const [open, setOpen] = useState<'list' | 'add' | Assignee>();
  const close = () => setOpen(undefined);

  /** iOS cannot present the next modal in the frame that dismisses this one. */
  function goTo(next: typeof open) {
    close();
    requestAnimationFrame(() => setOpen(next));
  }

  async function remove({ id, isMe }: Assignee) {
    const done = isMe ? 'You left the thread' : undefined;
    if ((await attempt(removePerson(client, thread, id), done)) && isMe) onLeft();
  }

  return (
    <>
      <IconButton
        icon={Lock}
        label={`Private: ${countOf(thread.participant_ids.length, 'participant')}`}
        onPress={() => setOpen('list')}
      />
      {open === 'list' && (
        <ParticipantsSheet
          thread={thread}
          onAdd={others.length > 0 ? () => goTo('add') : undefined}
          onRemove={goTo}
          onClose={close}
        />
      )}
      {open === 'add' && (
        <AssigneeSheet
          title="Add to this thread"
          people={others}
          value=""
          onChange={(userId) => attempt(addPeople(client, thread, [userId]))}
          onClose={close}
        />
      )}
      {typeof open === 'object' && (
        <ConfirmDialog
          title={open.isMe ? 'Leave this thread?' : `Remove ${open.label}?`}
          message={
            open.isMe
              ? 'It goes from your devices, and only someone in it can add you again.'
              : 'The thread goes from their devices. What they wrote stays in it.'
          }
          confirmLabel={open.isMe ? 'Leave' : 'Remove'}
          danger
          onConfirm={() => remove(open)}
          onClose={close}
        />
      )}
    </>
  );
}
