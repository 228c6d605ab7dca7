import Search from 'lucide-react-native/icons/search';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';

export function SearchScreen() {
  return (
    <TabScreen title="Search">
      <EmptyState icon={Search} title="Search is not built yet" />
    </TabScreen>
  );
}
