import { explainError } from '@ttt/core/refusals';
import { change } from '@ttt/core/sync/client';
import { deleteWorkspace } from '@ttt/core/workspaces/mutations';
import { z } from 'zod';
import { PromptSheet } from '../../ui/PromptSheet';
import { showToast } from '../../ui/toast';
import { useClient } from '../sync/useClient';
import { useOpenTabs } from '../workspaces/useOpenTabs';
import { useWorkspace } from '../workspaces/useWorkspace';

export function DeleteWorkspaceSheet({ onClose }: { onClose: () => void }) {
  const client = useClient();
  const { id, name } = useWorkspace();
  const openTabs = useOpenTabs();

  async function erase() {
    await client.request(id, change(deleteWorkspace, {}));
    openTabs(null);
    showToast(`${name} was deleted`);
  }

  return (
    <PromptSheet
      title={`Delete ${name}?`}
      message="Every thread, message and file in it is erased, for everyone. This cannot be undone."
      field={{ label: 'Type the workspace’s name to confirm', autoCorrect: false }}
      schema={z
        .string()
        .refine((typed) => comparable(typed) === comparable(name), `Type “${name}”.`)}
      submitLabel="Delete for ever"
      danger
      onSubmit={erase}
      explain={explainError}
      onClose={onClose}
    />
  );
}

/** Phone keyboards capitalise, add spaces and curl apostrophes. */
const comparable = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s'’]/g, '');
