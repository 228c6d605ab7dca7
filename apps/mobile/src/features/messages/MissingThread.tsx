import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import type { Fetch } from '../sync/useFetch';

export function MissingThread({ opening, onBack }: { opening: Fetch; onBack: () => void }) {
  if (opening.state === 'done') {
    return (
      <EmptyState
        icon={Lock}
        title="You no longer have access"
        message="This thread is private, or it no longer exists. Ask whoever sent you here."
        action={{ label: 'Go back', onPress: onBack }}
      />
    );
  }
  if (opening.state !== 'failed') return <Loading label="Loading the thread" />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Not on this device yet"
      message="This thread will open when the server can be reached."
      action={{ label: 'Try again', onPress: opening.run }}
    />
  );
}
