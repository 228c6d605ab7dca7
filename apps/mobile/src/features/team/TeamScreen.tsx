import Users from 'lucide-react-native/icons/users';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';

export function TeamScreen() {
  return (
    <TabScreen title="Team">
      <EmptyState icon={Users} title="Team is not built yet" />
    </TabScreen>
  );
}
