import { millis } from '@ttt/core/instants';
import { inviteMembers, revokeInvite } from '@ttt/core/invites/mutations';
import type { SentInvite } from '@ttt/core/invites/queries';
import { change, type Change } from '@ttt/core/sync/client';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { countOf } from '../../ui/words';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useWorkspace } from './useWorkspace';

const DAY_MS = 86_400_000;

export function SentInviteRow({
  invite,
  onChanged,
}: {
  invite: SentInvite;
  onChanged: () => unknown;
}) {
  const client = useClient();
  const workspace = useWorkspace();
  const [open, setOpen] = useState(false);
  const { id, email, expires_at } = invite;
  const send = (made: Change, done: string) =>
    attempt(client.request(workspace.id, made), done).then(onChanged);

  return (
    <>
      <ListRow
        icon={Mail}
        title={email}
        subtitle={expiry(millis(expires_at) - client.now())}
        trailing={<Icon icon={Ellipsis} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={email}
          choices={[
            {
              label: 'Resend invite',
              icon: Send,
              onPress: () => send(change(inviteMembers, { emails: [email] }), 'Invite sent again'),
            },
            {
              label: 'Revoke invite',
              icon: MailX,
              danger: true,
              onPress: () => send(change(revokeInvite, { id }), 'Invite revoked'),
            },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function expiry(msLeft: number) {
  if (msLeft <= 0) return 'Expired';
  return `Expires in ${countOf(Math.max(1, Math.round(msLeft / DAY_MS)), 'day')}`;
}
