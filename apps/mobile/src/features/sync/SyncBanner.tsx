import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from '../../ui/Banner';
import { StatusBanner } from './StatusBanner';
import { usePane } from '../../ui/pane';
import { useUnsent } from '../unsent/useUnsent';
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
              ? 'Something you did has not taken effect.'
              : `${unsent} things you did have not taken effect.`
          }
          action={{ label: 'Review', onPress: () => navigation.navigate('Unsent') }}
        />
      )}
    </>
  );
}
