import { explainError } from '@ttt/core/refusals';
import { change } from '@ttt/core/sync/client';
import { deleteWorkspace, leaveWorkspace, setRole } from '@ttt/core/workspaces/mutations';
import { nameOf } from '@ttt/core/workspaces/queries';
import type { Member } from '@ttt/core/workspaces/tables';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../ui/Avatar';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { PromptSheet } from '../../ui/PromptSheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useOpenTabs } from './useOpenTabs';
import { useWorkspace } from './useWorkspace';

type Step = { at: 'successor' | 'delete' } | { at: 'confirm'; successor?: Member };

/** The last admin must first name a successor, or else delete the workspace. */
export function LeaveWorkspace({ members }: { members: Member[] }) {
  const client = useClient();
  const { id, name } = useWorkspace();
  const openTabs = useOpenTabs();
  const [step, setStep] = useState<Step>();
  const close = () => setStep(undefined);
  const others = members.filter(({ user_id }) => user_id !== client.userId);
  const alone = others.length === 0;
  const lastAdmin = !others.some(({ role }) => role === 'admin');

  async function leave(successor?: Member) {
    if (successor)
      await client.request(id, change(setRole, { user_id: successor.user_id, role: 'admin' }));
    await client.request(id, change(leaveWorkspace, {}));
    openTabs(null);
  }

  async function erase() {
    await client.request(id, change(deleteWorkspace, {}));
    openTabs(null);
    showToast(`${name} was deleted`);
  }

  return (
    <>
      <ListRow
        icon={alone ? Trash : DoorOpen}
        title={alone ? 'Delete workspace' : 'Leave workspace'}
        danger
        divided={false}
        onPress={() => setStep({ at: alone ? 'delete' : lastAdmin ? 'successor' : 'confirm' })}
      />
      {step?.at === 'successor' && (
        <ChoiceSheet
          title="Who takes over?"
          choices={[
            ...others.map((successor) => ({
              key: successor.user_id,
              label: nameOf(successor),
              description: successor.email,
              leading: <Avatar id={successor.user_id} name={nameOf(successor)} />,
              onPress: () => setStep({ at: 'confirm', successor }),
            })),
            {
              label: 'Delete the workspace instead',
              icon: Trash,
              danger: true,
              onPress: () => setStep({ at: 'delete' }),
            },
          ]}
          onClose={close}
        >
          <Text color="muted" style={styles.why}>
            You are the only admin of {name}. Choose the next one before you leave.
          </Text>
        </ChoiceSheet>
      )}
      {step?.at === 'confirm' && (
        <ConfirmDialog
          title={`Leave ${name}?`}
          message={`${step.successor ? `${nameOf(step.successor)} becomes its admin. ` : ''}Your threads go back to whoever created them, or to an admin. You will need an invite to return.`}
          confirmLabel="Leave"
          danger
          onConfirm={() => attempt(leave(step.successor), `You left ${name}`)}
          onClose={close}
        />
      )}
      {step?.at === 'delete' && (
        <PromptSheet
          title={`Delete ${name}?`}
          message="Every thread and message in it is erased, for everyone. This cannot be undone."
          field={{ label: 'Type the workspace’s name to confirm', autoCorrect: false }}
          schema={z
            .string()
            .refine((typed) => comparable(typed) === comparable(name), `Type “${name}”.`)}
          submitLabel="Delete for ever"
          danger
          onSubmit={erase}
          explain={explainError}
          onClose={close}
        />
      )}
    </>
  );
}

/** Phone keyboards capitalise, add spaces and curl apostrophes. */
const comparable = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s'’]/g, '');

const styles = StyleSheet.create({ why: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
