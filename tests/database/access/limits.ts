import { signedIn } from '../access-world.ts';

export const tables = {
  'private.change_counts': [],
  'private.invite_mails': [],
  'private.limits': [],
};

export const functions = {
  'signed_in.check_room': [{ args: () => ({ path: 'any', metadata: '{}' }), to: signedIn }],
};
