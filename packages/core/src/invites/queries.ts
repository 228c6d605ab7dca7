import { millis } from '../instants.ts';
import type { SyncClient } from '../sync/client.ts';
import type { View } from '../sync/view.ts';
import { invites, type Invite } from './tables.ts';

/** The invites that I can still accept, newest first. */
export const myInvites = (view: View, now: number): Invite[] =>
  view
    .list(invites, view.userId)
    .filter((invite) => invite.status === 'pending' && millis(invite.expires_at) > now)
    .sort((a, b) => millis(b.created_at) - millis(a.created_at));

export type SentInvite = Pick<Invite, 'id' | 'email' | 'expires_at'>;

/** A workspace's unanswered invites, expired ones too. For admins; needs the server. */
export const fetchSentInvites = async (client: SyncClient, workspaceId: string) =>
  (await client.call('workspace_invites', { ws: workspaceId })) as SentInvite[];
