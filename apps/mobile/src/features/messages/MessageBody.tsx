import type { Message } from '@ttt/core/messages/tables';
import { DELETED_MESSAGE } from '@ttt/core/messages/wording';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { MentionedText } from '../mentions/MentionedText';

export function MessageBody({ message, unsent }: { message: Message; unsent: boolean }) {
  if (message.deleted) {
    return (
      <Text color="muted" style={styles.deleted}>
        {DELETED_MESSAGE}
      </Text>
    );
  }
  return (
    <Text testID="message-body" color={unsent ? 'muted' : 'text'}>
      {message.mention_ids.length > 0 ? <MentionedText message={message} /> : message.body}
      {message.edited_at && (
        <Text variant="caption" color="muted">
          {' (edited)'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ deleted: { fontStyle: 'italic' } });
