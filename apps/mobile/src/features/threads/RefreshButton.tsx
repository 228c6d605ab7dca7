import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { useRefresh } from './useRefresh';

/** For the web, where a list cannot be pulled. */
export function RefreshButton() {
  const { refreshing, refresh } = useRefresh();
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      color={refreshing ? 'accent' : 'muted'}
      aria-busy={refreshing}
      onPress={async () => {
        if (await refresh()) showToast('Up to date');
      }}
    />
  );
}
