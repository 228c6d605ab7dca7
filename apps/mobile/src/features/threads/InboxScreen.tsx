import Inbox from 'lucide-react-native/icons/inbox';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';

export function InboxScreen() {
  return (
    <TabScreen title="Inbox">
      <EmptyState icon={Inbox} title="Nothing assigned to you" />
    </TabScreen>
  );
}
