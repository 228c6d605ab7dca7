import { members, PRIVATE_TEXT, TEAM_TEXT } from '../access-world.ts';
import { newThread, newWorkspace, say } from '../support.ts';

const task = (w, key, more = {}) => ({ key, subject: key, assignee_id: w.colleague.id, ...more });

export async function prepare(w) {
  const tasks = [task(w, TEAM_TEXT), task(w, PRIVATE_TEXT, { private: true })];
  await w.member.mutate(w.ws, 'import_threads', { tasks });
  w.briefed = await newThread(w.ws, w.member);
  await say(w.ws, w.member, w.briefed, TEAM_TEXT);
  w.deleted = await newWorkspace(w.member);
  await w.member.mutate(w.deleted, 'delete_workspace');
}

export const tables = {
  'private.imported_rows': [],
  'private.deleted_accounts': [],
  'public.deleted_workspaces': [{ row: (w) => ({ workspace_id: w.deleted }), readers: ['member'] }],
};

const asksAbout = (key, to, tasks) => ({
  args: (w) => ({ ws: w.ws, ...tasks([{ key }]) }),
  reveals: () => key,
  to,
});
const importedKeys = (tasks) => [
  asksAbout(TEAM_TEXT, members, tasks),
  asksAbout(PRIVATE_TEXT, ['member'], tasks),
];

export const functions = {
  'public.imported_keys': importedKeys((tasks) => ({ tasks })),
  'signed_in.imported_keys': importedKeys((tasks) => ({ tasks: JSON.stringify(tasks) })),
  'signed_in.opening_message': [
    { args: (w) => ({ thread: w.briefed }), reveals: () => TEAM_TEXT, to: members },
    { args: (w) => ({ thread: w.privateThread }), reveals: () => PRIVATE_TEXT, to: ['member'] },
  ],
  'public.thread_notes': [
    {
      args: (w) => ({ threads: [w.briefed, w.privateThread] }),
      reveals: () => TEAM_TEXT,
      to: members,
    },
  ],
};

export const workspaceMutations = {
  import_threads: [
    {
      args: (w) => ({ tasks: [task(w, 'New')] }),
      member: null,
      admin: null,
      elsewhere: 'no_such_member',
    },
  ],
};
