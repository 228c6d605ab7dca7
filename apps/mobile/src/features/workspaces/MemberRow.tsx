import { shownName } from '@ttt/core/messages/names';
import { change } from '@ttt/core/sync/client';
import { removeMember, setRole } from '@ttt/core/workspaces/mutations';
import type { Member } from '@ttt/core/workspaces/tables';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { ChoiceSheet, type Choice } from '../../ui/ChoiceSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';

export function MemberRow({ member, editable }: { member: Member; editable: boolean }) {
  const client = useClient();
  const [step, setStep] = useState<'menu' | 'remove'>();
  const close = () => setStep(undefined);
  const { workspace_id, user_id, email } = member;
  const name = useQuery(shownName, workspace_id, user_id);
  const isMe = user_id === client.userId;
  const admin = member.role === 'admin';

  const changeRole: Choice = {
    label: admin ? 'Make member' : 'Make admin',
    description: admin
      ? 'Invites that they sent are revoked.'
      : 'Admins invite and remove people, and can rename or delete the workspace.',
    icon: admin ? ShieldOff : Shield,
    onPress: () =>
      attempt(
        client.request(
          workspace_id,
          change(setRole, { user_id, role: admin ? 'member' : 'admin' }),
        ),
      ),
  };
  const remove: Choice = {
    label: 'Remove from workspace',
    icon: UserMinus,
    danger: true,
    onPress: () => setStep('remove'),
  };

  return (
    <>
      <ListRow
        leading={<Avatar id={user_id} name={name} />}
        title={isMe ? `${name} (you)` : name}
        subtitle={email}
        trailing={
          <>
            {admin && <Badge label="Admin" />}
            {editable && <Icon icon={Ellipsis} />}
          </>
        }
        onPress={editable ? () => setStep('menu') : undefined}
      />
      {step === 'menu' && (
        <ChoiceSheet
          title={name}
          choices={isMe ? [changeRole] : [changeRole, remove]}
          onClose={close}
        />
      )}
      {step === 'remove' && (
        <ConfirmDialog
          title={`Remove ${name}?`}
          message={`${name} loses access at once. Their threads go back to whoever created them, or to you if that person is not in the workspace any more. Private ones go to another participant, or stay locked until ${name} is invited back. Their messages stay.`}
          confirmLabel="Remove"
          danger
          onConfirm={() =>
            attempt(
              client.request(workspace_id, change(removeMember, { user_id })),
              `${name} was removed`,
            )
          }
          onClose={close}
        />
      )}
    </>
  );
}
