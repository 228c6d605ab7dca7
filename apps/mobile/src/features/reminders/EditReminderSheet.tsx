import { formOf, removeReminder, restoreReminder, saveReminder } from '@ttt/core/reminders/actions';
import { linkedSubject } from '@ttt/core/reminders/queries';
import type { Reminder } from '@ttt/core/reminders/tables';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { ReminderSheet } from './ReminderSheet';

/** `reminder` is as it was when the sheet opened. */
export function EditReminderSheet({
  reminder,
  onClose,
}: {
  reminder: Reminder;
  onClose: () => void;
}) {
  const client = useClient();
  const about = useQuery(linkedSubject, reminder.thread_id);

  async function remove() {
    onClose();
    if (!(await attempt(removeReminder(client, reminder)))) return;
    const onPress = () => attempt(restoreReminder(client, reminder));
    showToast('Reminder deleted', { action: { label: 'Undo', onPress } });
  }

  return (
    <ReminderSheet
      initial={formOf(reminder)}
      about={about}
      onSave={(form) => saveReminder(client, reminder, form)}
      onDelete={remove}
      onClose={onClose}
    />
  );
}
