import { getPathFromState } from '@react-navigation/native';
import { changeFollow } from '@ttt/core/reads/actions';
import { followState } from '@ttt/core/reads/queries';
import type { FollowState } from '@ttt/core/reads/tables';
import { explainError } from '@ttt/core/refusals';
import { changeSubject } from '@ttt/core/threads/actions';
import { subject } from '@ttt/core/threads/mutations';
import type { Thread } from '@ttt/core/threads/tables';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellMinus from 'lucide-react-native/icons/bell-minus';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { linking } from '../../navigation/routes';
import { ChoiceSheet, type Choice } from '../../ui/ChoiceSheet';
import { IconButton } from '../../ui/IconButton';
import { PromptSheet } from '../../ui/PromptSheet';
import { useSession } from '../accounts/useSession';
import { NewReminderSheet } from '../reminders/NewReminderSheet';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { copy } from './copy';

export function ThreadMenu({ thread }: { thread: Thread }) {
  const client = useClient();
  const { serverUrl } = useSession().session;
  const follow = useQuery(followState, thread);
  const [open, setOpen] = useState<'menu' | 'reminder' | 'subject'>();
  const close = () => setOpen(undefined);

  const setFollow = (state: FollowState, done: string) => () =>
    attempt(changeFollow(client, thread, state), done);
  const choices: Choice[] = [
    { label: 'Remind me', icon: AlarmClock, onPress: () => setOpen('reminder') },
    follow === 'following'
      ? { label: 'Unfollow', icon: BellMinus, onPress: setFollow('none', 'No longer following') }
      : { label: 'Follow', icon: Bell, onPress: setFollow('following', 'Following this thread') },
    follow === 'muted'
      ? { label: 'Unmute', icon: BellOff, onPress: setFollow('none', 'Thread unmuted') }
      : {
          label: 'Mute',
          description: 'Stop following, even if you reply',
          icon: BellOff,
          onPress: setFollow('muted', 'Thread muted'),
        },
    { label: 'Copy link', icon: Link, onPress: () => copy('Link', serverUrl + pathOf(thread)) },
  ];
  if (thread.created_by === client.userId)
    choices.unshift({ label: 'Edit subject', icon: Pencil, onPress: () => setOpen('subject') });

  return (
    <>
      <IconButton icon={Ellipsis} label="Thread menu" onPress={() => setOpen('menu')} />
      {open === 'menu' && <ChoiceSheet title={thread.subject} choices={choices} onClose={close} />}
      {open === 'reminder' && <NewReminderSheet thread={thread} onClose={close} />}
      {open === 'subject' && (
        <PromptSheet
          title="Edit subject"
          field={{ label: 'Subject' }}
          initial={thread.subject}
          schema={subject}
          submitLabel="Save"
          onSubmit={(typed) => changeSubject(client, thread, typed)}
          explain={explainError}
          onClose={close}
        />
      )}
    </>
  );
}

function pathOf({ id, workspace_id }: Thread) {
  const params = { workspaceId: workspace_id, threadId: id };
  return getPathFromState({ routes: [{ name: 'Thread', params }] }, linking.config);
}
