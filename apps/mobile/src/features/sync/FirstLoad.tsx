import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { useClient } from './useClient';
import { useSyncStatus } from './useQuery';

const WORDING = {
  offline: {
    title: 'You’re offline',
    message: 'The first load needs a connection. After that, it works offline.',
  },
  failing: { title: 'The server has a problem', message: 'The app keeps trying.' },
  busy: { title: 'The server is busy', message: 'The app keeps trying.' },
  outdated: { title: 'This app is too old for the server', message: 'Update it to go on.' },
};

/** Stands in for data that this device has never had. `escape` is a way out if it cannot come. */
export function FirstLoad({ escape }: { escape: ReactNode }) {
  const client = useClient();
  const { connection, serverFailing } = useSyncStatus();
  if (connection === 'connecting' || connection === 'online') return <Loading />;
  return (
    <Screen>
      <EmptyState
        icon={CloudOff}
        {...WORDING[serverFailing ? 'failing' : connection]}
        action={{ label: 'Retry', onPress: () => client.wake() }}
      />
      {escape}
    </Screen>
  );
}
