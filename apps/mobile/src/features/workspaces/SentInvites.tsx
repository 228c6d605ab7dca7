import { addressList } from '@ttt/core/invites/address-list';
import { inviteMembers } from '@ttt/core/invites/mutations';
import { explainError } from '@ttt/core/refusals';
import { change } from '@ttt/core/sync/client';
import type { Member } from '@ttt/core/workspaces/tables';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { PromptSheet } from '../../ui/PromptSheet';
import { SectionTitle } from '../../ui/SectionTitle';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { countOf } from '../../ui/words';
import { useClient } from '../sync/useClient';
import { SentInviteRow } from './SentInviteRow';
import { useSentInvites } from './useSentInvites';
import { useWorkspace } from './useWorkspace';

/** An admin's way to invite people, and the invites that await an answer. */
export function SentInvites({ members }: { members: Member[] }) {
  const client = useClient();
  const workspace = useWorkspace();
  const { invites, failed, reload } = useSentInvites(workspace.id, members);
  const [inviting, setInviting] = useState(false);

  const newcomers = addressList
    .transform((emails) => emails.filter((email) => !members.some((one) => one.email === email)))
    .refine((emails) => emails.length > 0, 'Everyone on this list is a member already.');

  async function invite(emails: string[]) {
    await client.request(workspace.id, change(inviteMembers, { emails }));
    showToast(`Invited ${countOf(emails.length, 'person', 'people')}`);
    reload();
  }

  return (
    <>
      <Button
        label="Invite people"
        icon={UserPlus}
        onPress={() => setInviting(true)}
        style={styles.invite}
      />
      {(invites.length > 0 || failed) && <SectionTitle>Invited</SectionTitle>}
      {invites.map((sent) => (
        <SentInviteRow key={sent.id} invite={sent} onChanged={reload} />
      ))}
      {failed && (
        <ListRow
          icon={RotateCw}
          title="Invites could not be loaded"
          subtitle="Tap to try again."
          onPress={reload}
        />
      )}
      {inviting && (
        <PromptSheet
          title={`Invite to ${workspace.name}`}
          field={{
            label: 'E-mail addresses',
            hint: 'Type them, or paste a list from a mail or a spreadsheet. An invite lasts 14 days.',
            multiline: true,
            inputMode: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          schema={newcomers}
          submitLabel="Send invites"
          onSubmit={invite}
          explain={explainError}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ invite: { marginHorizontal: space.lg, marginTop: space.lg } });
