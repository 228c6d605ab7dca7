import type { Message } from '@ttt/core/messages/tables';
import { toggleReaction } from '@ttt/core/reactions/actions';
import { reactionEmoji } from '@ttt/core/reactions/emoji';
import { tallies } from '@ttt/core/reactions/queries';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

/** The top of a message's menu: the emoji on offer, and who has chosen which. */
export function ReactionPicker({ message, onPicked }: { message: Message; onPicked: () => void }) {
  const styles = useStyles();
  const client = useClient();
  const chosen = useQuery(tallies, message.workspace_id, message.reactions);
  return (
    <View style={styles.picker}>
      <View style={styles.grid}>
        {reactionEmoji.map((emoji) => {
          const mine = chosen.some((tally) => tally.emoji === emoji && tally.mine);
          return (
            <Touchable
              key={emoji}
              aria-label={mine ? `Take back ${emoji}` : `React with ${emoji}`}
              onPress={() => {
                onPicked();
                void attempt(toggleReaction(client, message, emoji));
              }}
              style={[styles.cell, mine && styles.mine]}
            >
              <Text variant="title" weight="regular">
                {emoji}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {chosen.map(({ emoji, names }) => (
        <Text key={emoji} variant="caption" color="muted">
          {emoji} {names.join(', ')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: {
    gap: space.xs,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    minHeight: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  mine: { backgroundColor: colors.accentTint },
}));
