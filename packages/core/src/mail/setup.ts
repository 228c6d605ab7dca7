import { z } from 'zod';
import type { SyncClient } from '../sync/client.ts';
import { secretAddress } from './secrets.ts';

const answer = z.object({
  sends: z.boolean(),
  mailbox: z.string().nullable(),
  key: z.string().nullable(),
});

export interface MailSetup {
  sends: boolean;
  address?: string;
}

/** Whether the server sends mail, and my secret address if it reads any. */
export async function fetchMailSetup(
  client: SyncClient,
  workspaceId: string,
  { renew = false } = {},
): Promise<MailSetup> {
  const { sends, mailbox, key } = answer.parse(
    await client.call('mail_setup', { ws: workspaceId, renew }),
  );
  return { sends, address: mailbox && key ? secretAddress(mailbox, key) : undefined };
}
