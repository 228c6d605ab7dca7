import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from '../../ui/Banner';
import { StatusBanner } from './StatusBanner';
import { useUnsent } from './useUnsent';
import { usePane } from '../../ui/pane';
import { NewVersionBanner } from '../updates/NewVersionBanner';

/** Goes under a screen's header. It shows nothing while all is well. */
export function SyncBanner() {
  const navigation = useNavigation();
  const unsent = useUnsent().length;
  if (usePane().beside) return null;
  return (
    <>
      <NewVersionBanner />
      <StatusBanner />
      {unsent > 0 && (
        <Banner
          flush
          tone="danger"
          icon={CircleAlert}
          message={
            unsent === 1
              ? 'Something you wrote was not sent.'
              : `${unsent} things you wrote were not sent.`
          }
          action={{ label: 'Review', onPress: () => navigation.navigate('Unsent') }}
        />
      )}
    </>
  );
}
