import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';

export function RemindersScreen() {
  return (
    <TabScreen title="Reminders">
      <EmptyState icon={AlarmClock} title="Reminders are not built yet" />
    </TabScreen>
  );
}
