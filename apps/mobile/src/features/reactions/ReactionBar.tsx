import type { Message } from '@ttt/core/messages/tables';
import { toggleReaction } from '@ttt/core/reactions/actions';
import { tallies } from '@ttt/core/reactions/queries';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

/** A message's reactions. A tap joins one or takes mine back. */
export function ReactionBar({
  message,
  onLongPress,
}: {
  message: Message;
  onLongPress: () => void;
}) {
  const styles = useStyles();
  const client = useClient();
  const chosen = useQuery(tallies, message.workspace_id, message.reactions);
  return (
    <View style={styles.bar}>
      {chosen.map(({ emoji, names, mine }) => (
        <Touchable
          key={emoji}
          aria-label={`${emoji} ${names.length}: ${names.join(', ')}`}
          feedback="fade"
          onPress={() => attempt(toggleReaction(client, message, emoji))}
          onLongPress={onLongPress}
          style={styles.target}
        >
          <View style={[styles.chip, mine && styles.mine]}>
            <Text variant="caption" weight="semibold" color={mine ? 'accent' : 'neutral'}>
              {emoji} {names.length}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.neutralTint,
    borderRadius: radius.full,
    backgroundColor: colors.neutralTint,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
