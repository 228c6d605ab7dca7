import { explainHold } from '@ttt/core/refusals';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Banner } from '../../ui/Banner';
import { showToast } from '../../ui/toast';
import { useClient } from './useClient';
import { useSyncStatus } from './useQuery';

/** The worst thing that is wrong with the device or the connection, if anything is. */
export function StatusBanner() {
  const client = useClient();
  const { connection, hold, serverFailing, storageFailing, storageLost } = useSyncStatus();

  async function retry() {
    if (!(await client.refresh()))
      showToast(
        client.view.status().serverFailing
          ? 'The server still has a problem.'
          : 'The server still can’t be reached.',
      );
  }

  if (storageLost) {
    const message =
      'The browser has closed this app’s storage. Copy anything you have not sent, then reload the page.';
    return <Banner flush tone="danger" icon={HardDrive} message={message} />;
  }
  if (storageFailing) {
    const message =
      'This device can’t save changes. Free some space, or copy what you have typed before you close the app.';
    return <Banner flush tone="danger" icon={HardDrive} message={message} />;
  }
  if (connection === 'outdated') {
    const message = 'This app is too old for the server. Update it; your unsent changes are kept.';
    return <Banner flush tone="warning" icon={CircleArrowUp} message={message} />;
  }
  if (connection === 'busy') {
    const message = `${explainHold(hold) ?? 'The server is busy.'} Your changes are kept, and will be sent later.`;
    return <Banner flush tone="warning" icon={Hourglass} message={message} />;
  }
  if (connection === 'offline') {
    const message = `${serverFailing ? 'The server has a problem' : 'You’re offline'}. Changes will be sent later.`;
    return (
      <Banner flush icon={CloudOff} message={message} action={{ label: 'Retry', onPress: retry }} />
    );
  }
  return null;
}
