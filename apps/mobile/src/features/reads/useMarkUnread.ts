import { useNavigation } from '@react-navigation/native';
import { flagUnread } from '@ttt/core/reads/actions';
import type { Thread } from '@ttt/core/threads/tables';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import type { Choice } from '../../ui/ChoiceSheet';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';

/** The menu's choice that marks a thread unread, `from` a message's time, and leaves it. */
export function useMarkUnread(thread: Thread, from?: string): Choice {
  const client = useClient();
  const navigation = useNavigation();
  return {
    label: 'Mark unread',
    icon: MessageSquareDot,
    async onPress() {
      if (await attempt(flagUnread(client, thread, from), 'Marked unread')) navigation.goBack();
    },
  };
}
