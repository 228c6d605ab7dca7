import { dueLabel } from '@ttt/core/due/wording';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { OfferChip } from '../../ui/OfferChip';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import type { OneLine } from './useOneLine';

const MOST_CHOICES = 4;

/** What was read from the subject, and what will be left of it. */
export function OneLineOffers({ line }: { line: OneLine }) {
  const today = useToday();
  const { assignee, undecided, overlay } = line;
  return (
    <>
      {overlay.subject ? (
        <Text variant="caption" color="muted" style={styles.hint}>
          Will be saved as “{overlay.subject}”.
        </Text>
      ) : null}
      <View style={styles.chips}>
        {assignee && (
          <OfferChip
            icon={UserRound}
            label={`To ${assignee.label}`}
            onUndo={line.dismissAssignee}
          />
        )}
        {undecided.length > 0 && (
          <View role="radiogroup" aria-label="Who do you mean?" style={styles.chips}>
            {undecided.slice(0, MOST_CHOICES).map(({ id, name, email, hasNamesake }) => (
              <Chip
                key={id}
                label={hasNamesake ? `${name} · ${email}` : name}
                selected={false}
                onPress={() => line.pick(id)}
              />
            ))}
          </View>
        )}
        {overlay.due_on && (
          <OfferChip
            icon={Calendar}
            label={dueLabel(overlay.due_on, today)}
            onUndo={line.dismissDay}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
});
