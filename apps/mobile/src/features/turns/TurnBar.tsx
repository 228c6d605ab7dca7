import { explainError } from '@ttt/core/refusals';
import type { Thread } from '@ttt/core/threads/tables';
import { sendBack, sendBackReason } from '@ttt/core/turns/actions';
import { turnOf } from '@ttt/core/turns/queries';
import { useState } from 'react';
import { PromptSheet } from '../../ui/PromptSheet';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { SignOffBar } from './SignOffBar';
import { useReportOpening } from './useReportOpening';
import { WaitingLine } from './WaitingLine';

/** Whom an open thread waits on, and what I can do about it. */
export function TurnBar({ thread }: { thread: Thread }) {
  const client = useClient();
  const turn = useQuery(turnOf, thread);
  useReportOpening(thread);
  // Held here, so that a colleague's status change cannot take a half-typed reason away.
  const [sendingBack, setSendingBack] = useState(false);
  return (
    <>
      {turn?.mine && thread.status === 'resolved' ? (
        <SignOffBar thread={thread} since={turn.since} onSendBack={() => setSendingBack(true)} />
      ) : (
        turn && <WaitingLine thread={thread} turn={turn} />
      )}
      {sendingBack && (
        <PromptSheet
          title="Send back"
          field={{ label: 'Reason', placeholder: 'What is still to do?', multiline: true }}
          schema={sendBackReason}
          submitLabel="Send back"
          onSubmit={(reason) => sendBack(client, thread, reason)}
          explain={explainError}
          onClose={() => setSendingBack(false)}
        />
      )}
    </>
  );
}
