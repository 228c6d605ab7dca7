export const tables = {
  'accounts.account': [],
  'accounts.code_requests': [],
  'accounts.session': [],
  'accounts.throttle': [],
  'accounts.user': [],
  'accounts.verification': [],
};
