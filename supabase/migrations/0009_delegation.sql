-- When the assignee first opened a thread. It travels in the creator's stream, so only they see it.
create table public.thread_openings (
  thread_id uuid primary key references public.threads on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  workspace_id uuid not null,
  -- Names the assignment that was opened, so a later one starts unseen.
  assigned_at timestamptz(3) not null,
  opened_at timestamptz(3) not null,
  -- The thread is finished, so devices need not load this row at start.
  archived boolean not null,
  version bigint not null
);
create index thread_openings_changes on public.thread_openings (user_id, version);
create index thread_openings_open on public.thread_openings (user_id, version) where not archived;

-- What is still to happen to a thread on the morning of `day`. Doing it deletes the row.
create table private.schedule (
  thread_id uuid not null references public.threads on delete cascade,
  kind text not null check (kind in ('due', 'overdue', 'repeat')),
  workspace_id uuid not null,
  -- Whose morning.
  user_id uuid not null,
  day date not null,
  paused boolean not null default false,
  -- The day that a series counts from, which brings the 31st back after February.
  anchor date,
  -- The last failure and its SQLSTATE. The task then sits out ten minutes.
  failed_at timestamptz,
  failure text,
  primary key (thread_id, kind)
);
create index schedule_waiting on private.schedule (day) where not paused;
alter table private.schedule enable row level security;
