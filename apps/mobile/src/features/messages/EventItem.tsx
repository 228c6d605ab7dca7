import type { ThreadEvent } from '@ttt/core/messages/tables';
import { clockTime } from '@ttt/core/messages/times';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { statusLook } from '../threads/status-look';
import { AVATAR_SIZE, rowFrame } from './layout';

interface EventItemProps {
  event: ThreadEvent;
  text: string;
  at: number;
  highlighted: boolean;
}

/** A system message. */
export function EventItem({ event, text, at, highlighted }: EventItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      <View style={styles.icon}>
        <Icon icon={iconFor(event)} size={16} />
      </View>
      <Text variant="caption" color="muted" style={styles.words}>
        <Text variant="caption" color="muted">
          {text}
        </Text>
        {` · ${clockTime(at)}`}
      </Text>
    </View>
  );
}

function iconFor(event: ThreadEvent) {
  if (event.type === 'status') return statusLook[event.status].icon;
  return event.type === 'subject' ? Pencil : UserRound;
}

const useStyles = createStyles((colors) => ({
  row: { ...rowFrame, paddingTop: space.md, paddingBottom: space.xs },
  highlighted: { backgroundColor: colors.accentTint },
  icon: { width: AVATAR_SIZE, alignItems: 'center', paddingTop: 1 },
  words: { flex: 1 },
}));
