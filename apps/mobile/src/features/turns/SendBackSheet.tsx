import { explainError } from '@ttt/core/refusals';
import type { Thread } from '@ttt/core/threads/tables';
import { sendBack, sendBackReason } from '@ttt/core/turns/actions';
import { PromptSheet } from '../../ui/PromptSheet';
import { useClient } from '../sync/useClient';

export function SendBackSheet({ thread, onClose }: { thread: Thread; onClose: () => void }) {
  const client = useClient();
  return (
    <PromptSheet
      title="Send back"
      field={{ label: 'Reason', placeholder: 'What is still to do?', multiline: true }}
      schema={sendBackReason}
      submitLabel="Send back"
      onSubmit={(reason) => sendBack(client, thread, reason)}
      explain={explainError}
      onClose={onClose}
    />
  );
}
