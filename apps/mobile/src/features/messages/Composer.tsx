import { replyDraftKey } from '@ttt/core/drafts/drafts';
import { body, optionalBody } from '@ttt/core/messages/mutations';
import { characterCount } from '@ttt/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { GrowingInput } from '../../ui/GrowingInput';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { useDraft } from './useDraft';

interface ComposerProps {
  threadId: string;
  /** Gives whether the message is safe on the device. If not, its text comes back. */
  onSend: (text: string) => Promise<boolean>;
}

/** Holds its own text, so that typing renders nothing else. */
export function Composer({ threadId, onSend }: ComposerProps) {
  const styles = useStyles();
  const input = useRef<TextInputInstance>(null);
  const draft = useDraft(replyDraftKey(threadId));
  const { data: sendable, error } = optionalBody.safeParse(draft.text);

  async function send() {
    const text = draft.current();
    if (!body.safeParse(text).success) return;
    // The message goes to the store before its draft leaves it.
    const saved = onSend(text);
    draft.write('');
    input.current?.focus();
    if (!(await saved)) draft.write([text, draft.current()].filter(Boolean).join('\n'));
  }

  return (
    <View style={styles.composer}>
      {error && (
        <Text variant="caption" color="danger" role="alert" style={styles.problem}>
          {error.issues[0]?.message} This has {characterCount(draft.text).toLocaleString('en')}, so
          shorten it or send it in parts.
        </Text>
      )}
      <View style={styles.row}>
        <GrowingInput
          ref={input}
          label="Reply"
          placeholder="Reply"
          value={draft.text}
          onChangeText={draft.write}
          onSubmit={send}
        />
        <IconButton icon={ArrowUp} label="Send" filled disabled={!sendable} onPress={send} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  problem: { paddingHorizontal: space.xs },
}));
