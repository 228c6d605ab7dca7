-- What the Activity tab lists. It holds ids and never text, so erasing a message leaves no copy.
-- No key points at the thread or the workspace: a tombstone must outlive both to reach devices.
create table public.activity (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  workspace_id uuid not null,
  thread_id uuid not null,
  -- Null when no message records it, as for the assignment that starts a thread.
  message_id uuid,
  -- 'mention', 'assignment' or 'status'. Apps word a kind that they do not know in general terms.
  kind text not null,
  actor_id uuid not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  removed boolean not null default false,
  version bigint not null,
  unique (message_id, user_id)
);
create index activity_changes on public.activity (user_id, version);
create index activity_unread on public.activity (user_id, version)
  where read_at is null and not removed;
create index activity_pages on public.activity (user_id, workspace_id, created_at, id)
  where not removed;
create index activity_of_thread on public.activity (thread_id, user_id);
