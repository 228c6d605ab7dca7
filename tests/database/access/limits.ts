import { signedIn } from '../access-world.ts';

export const tables = {
  'app.file_weights': [],
  'private.change_counts': [],
  'private.code_counts': [],
  'private.disk': [],
  'private.invite_mails': [],
  'private.limits': [],
  'private.mail_counts': [],
  'private.strangers': [],
};

export const functions = {
  'signed_in.check_room': [{ args: () => ({ path: 'any', metadata: '{}' }), to: signedIn }],
};
