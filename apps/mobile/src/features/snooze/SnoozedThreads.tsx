import { wake } from '@ttt/core/snooze/actions';
import { snoozedThreads } from '@ttt/core/snooze/queries';
import { untilPhrase } from '@ttt/core/snooze/wording';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createStyles, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToday } from '../../ui/useToday';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useWorkspace } from '../workspaces/useWorkspace';
import { useSnoozeClock } from './useSnoozeClock';

/** A line in the Inbox, there only while something is snoozed, that opens the list of those. */
export function SnoozedThreads({ onOpen }: { onOpen: (threadId: string) => void }) {
  const styles = useStyles();
  const client = useClient();
  const today = useToday();
  const snoozed = useQuery(snoozedThreads, useWorkspace().id, useSnoozeClock());
  const [listing, setListing] = useState(false);
  if (listing && snoozed.length === 0) setListing(false);
  if (snoozed.length === 0) return null;

  return (
    <>
      <Touchable onPress={() => setListing(true)} style={styles.line}>
        <Icon icon={Moon} size={15} />
        <Text variant="caption" weight="medium" color="muted">
          {snoozed.length} snoozed
        </Text>
      </Touchable>
      {listing && (
        <Sheet title="Snoozed" onClose={() => setListing(false)} flush>
          {snoozed.map(({ id, thread, end }) => (
            <View key={id} style={styles.row}>
              <View style={styles.fill}>
                <ListRow
                  title={thread.subject}
                  subtitle={`Snoozed ${untilPhrase(end, today)}`}
                  divided={false}
                  onPress={() => {
                    setListing(false);
                    onOpen(id);
                  }}
                />
              </View>
              <Button
                label="Wake"
                aria-label={`Wake ${thread.subject}`}
                variant="plain"
                compact
                onPress={() => attempt(wake(client, thread))}
              />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  fill: { flex: 1 },
}));
