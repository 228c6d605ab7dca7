import { adminOnly } from '../access-world.ts';

export const tables = {
  'public.invites': [{ row: (w) => ({ id: w.invite }), readers: ['removed'] }],
};

const list = [{ args: (w) => ({ ws: w.ws }), reveals: (w) => w.invite, to: ['admin'] }];

export const functions = { 'public.workspace_invites': list, 'signed_in.workspace_invites': list };

export const workspaceMutations = {
  invite_members: [
    {
      args: (w) => ({ workspace_id: w.ws, emails: ['new@example.com'] }),
      ...adminOnly,
      elsewhere: null,
    },
  ],
  revoke_invite: [{ args: (w) => ({ id: w.invite }), ...adminOnly, elsewhere: 'invite_gone' }],
};

const answer = [
  {
    args: (w) => ({ id: w.invite }),
    outsider: 'invite_gone',
    removed: null,
    member: 'invite_gone',
    admin: 'invite_gone',
  },
];

export const userMutations = { accept_invite: answer, decline_invite: answer };
