export const tables = {
  'public.users': [{ row: (w) => ({ id: w.member.id }), readers: ['member'] }],
};

export const userMutations = {
  update_profile: [
    {
      args: () => ({ display_name: 'New' }),
      outsider: null,
      removed: null,
      member: null,
      admin: null,
    },
  ],
};
