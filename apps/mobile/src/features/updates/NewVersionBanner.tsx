import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useNewVersion } from '../../platform/offline-shell';
import { Banner } from '../../ui/Banner';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';

/** The app never reloads by itself, since someone may be in the middle of a sentence. */
export function NewVersionBanner() {
  const { store } = useClient();
  const take = useNewVersion();
  if (!take) return null;

  // The store works in order, so an empty write ends after the last key of a draft is saved.
  const onPress = async () => (await attempt(store.update([], () => ({})))) && take();
  return (
    <Banner
      flush
      tone="accent"
      icon={CircleArrowUp}
      message="A new version is ready. Your drafts are kept."
      action={{ label: 'Reload', onPress }}
    />
  );
}
