import { dueTime } from '@ttt/core/dates/wording';
import { tickReminder, untickReminder } from '@ttt/core/reminders/actions';
import { repeatAfter } from '@ttt/core/reminders/queries';
import type { Reminder } from '@ttt/core/reminders/tables';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { hapticTick } from '../../platform/haptics';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';

export function ReminderTick({ reminder }: { reminder: Reminder }) {
  const client = useClient();
  const { title, done } = reminder;
  const untick = () => attempt(untickReminder(client, reminder));

  async function tick() {
    hapticTick();
    const now = client.now();
    const next = repeatAfter(reminder, now);
    if (!(await attempt(tickReminder(client, reminder)))) return;
    showToast(next ? `Next: ${dueTime(next, now)}` : 'Moved to Done', {
      action: { label: 'Undo', onPress: untick },
    });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={done}
      label={title}
      icon={done ? CircleCheck : Circle}
      color={done ? 'accent' : 'muted'}
      onPress={done ? untick : tick}
    />
  );
}
