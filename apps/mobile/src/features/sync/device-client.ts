import type { Session } from '@ttt/core/accounts/session';
import { openClient } from '@ttt/core/client';
import { wipeAlerts } from '../../platform/alerts';
import { onNetworkChange } from '../../platform/connectivity';
import { openFiles } from '../../platform/files';
import { onForegroundChange } from '../../platform/foreground';
import { newId } from '../../platform/ids';
import { openStore } from '../../platform/store';
import { keepPush } from '../notifications/keep-push';
import { keepAlerts } from '../reminders/keep-alerts';

export type DeviceClient = Awaited<ReturnType<typeof openDeviceClient>>;

/** The sync client on this device's store, woken by this device's events. */
export async function openDeviceClient(session: Session, userId: string) {
  const owner = { server: session.serverUrl, userId };
  const [store, files] = await Promise.all([openStore(owner), openFiles(owner)]);
  const client = await openClient({ userId, store, files, credentials: session, newId }).catch(
    async (error: unknown) => {
      files.close();
      await store.close();
      throw error;
    },
  );

  // Also on losing the network: the failed try is what raises the offline banner.
  client.onClose(onNetworkChange(() => void client.wake()));
  client.onClose(onForegroundChange((inForeground) => inForeground && void client.wake()));
  client.onClose(keepAlerts(client));
  keepPush(client, session);

  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= client
      .close()
      .then(() => store.close())
      .then(() => files.close()));
  return {
    client,
    cabinet: files,
    close,
    erase: () =>
      close()
        .then(() => Promise.all([store.destroy(), files.destroy()]))
        .finally(wipeAlerts),
  };
}
