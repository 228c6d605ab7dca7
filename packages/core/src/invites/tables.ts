import type { RowOf } from '../rows.ts';
import type { Table } from '../sync/table.ts';

export type Invite = RowOf<'invites', { invitee_id: string }>;

/** Invites to the signed-in user. */
export const invites: Table<Invite> = {
  name: 'invites',
  key: (invite) => invite.id,
  stream: (invite) => invite.invitee_id,
  scope: (invite) => invite.workspace_id,
};
