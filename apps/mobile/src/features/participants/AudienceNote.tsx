import { OPEN_TO_ALL } from '@ttt/core/participants/queries';
import type { Thread } from '@ttt/core/threads/tables';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** Says who can read a thread. */
export function AudienceNote({ thread, centered }: { thread: Thread; centered?: boolean }) {
  return (
    <Text
      variant="caption"
      color="muted"
      centered={centered}
      style={[styles.note, centered && styles.atTop]}
    >
      {thread.private ? 'Only its participants can read this thread.' : OPEN_TO_ALL}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  atTop: { paddingTop: space.xl, paddingBottom: 0 },
});
