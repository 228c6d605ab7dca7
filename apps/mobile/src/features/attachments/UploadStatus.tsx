import { sendMessage } from '@ttt/core/messages/mutations';
import type { WithFiles } from '@ttt/core/messages/tables';
import { entriesOf } from '@ttt/core/sync/outbox';
import type { View as SyncView } from '@ttt/core/sync/view';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { InlineAction } from '../../ui/InlineAction';
import { Text } from '../../ui/Text';
import { createStyles, radius, size, space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

const queuedSend = (view: SyncView, messageId: string) =>
  entriesOf(view.outbox(), sendMessage).find(
    ({ args, state }) => args.id === messageId && state === 'queued',
  );

/** How far an unsent message's files have got, with ways to hurry or stop it. */
export function UploadStatus({ message }: { message: WithFiles }) {
  const styles = useStyles();
  const client = useClient();
  const { uploads } = client.files;
  const entry = useQuery(queuedSend, message.id);
  const percent = useSyncExternalStore(uploads.subscribe, () =>
    uploads.percent(message.attachments ?? []),
  );
  if (!entry) return null;

  const cancel = async () => {
    if (!(await attempt(client.discard(entry.id)))) return;
    const { stream, name, args } = entry;
    showToast('The message was not sent.', {
      action: { label: 'Undo', onPress: () => attempt(client.mutate(stream, { name, args })) },
    });
  };

  return (
    <View style={styles.status}>
      <Text variant="caption" color="muted" style={percent === undefined && styles.rest}>
        {percent === undefined ? 'Waiting to upload' : `Uploading ${percent}%`}
      </Text>
      {percent === undefined ? (
        <InlineAction label="Try now" color="accent" onPress={() => client.wake()} />
      ) : (
        <View
          role="progressbar"
          aria-label="Upload"
          aria-valuenow={percent}
          style={[styles.rest, styles.track]}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <InlineAction label="Cancel" color="accent" onPress={cancel} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  status: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rest: { flex: 1 },
  track: { height: 4, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.line },
  bar: { height: 4, backgroundColor: colors.accent },
}));
