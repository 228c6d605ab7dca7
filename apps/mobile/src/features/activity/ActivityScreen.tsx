import AtSign from 'lucide-react-native/icons/at-sign';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';

export function ActivityScreen() {
  return (
    <TabScreen title="Activity">
      <EmptyState icon={AtSign} title="Activity is not built yet" />
    </TabScreen>
  );
}
