-- Which row of a task list each imported thread came from, as a hash.
create table private.imported_rows (
  thread_id uuid primary key references public.threads on delete cascade,
  workspace_id uuid not null,
  key bytea not null
);
create index imported_rows_by_key on private.imported_rows (workspace_id, key);
alter table private.imported_rows enable row level security;

-- Tells a user's devices to drop their own rows about a workspace, which get no tombstones.
create table public.deleted_workspaces (
  user_id uuid not null references public.users on delete cascade,
  workspace_id uuid not null,
  version bigint not null,
  primary key (workspace_id, user_id)
);
create index deleted_workspaces_changes on public.deleted_workspaces (user_id, version);

-- The id stays, so that a device that comes back months later still learns to wipe itself.
create table private.deleted_accounts (
  id uuid primary key,
  -- Only until the account back end has erased the credentials.
  email text unique
);
alter table private.deleted_accounts enable row level security;
