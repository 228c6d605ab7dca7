export const tables = {
  'accounts.account': [],
  'accounts.session': [],
  'accounts.throttle': [],
  'accounts.user': [],
  'accounts.verification': [],
};
