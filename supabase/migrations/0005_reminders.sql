create table public.reminders (
  id uuid primary key,
  owner_id uuid not null references public.users on delete cascade,
  title text not null check (deleted or char_length(title) between 1 and 200),
  -- The bounds keep out what a device cannot read as a date.
  due_at timestamptz(3) not null check (due_at >= '1900-01-01Z' and due_at < '3000-01-01Z'),
  alert boolean not null,
  done boolean not null,
  done_at timestamptz(3) check (done = (done_at is not null)),
  repeat public.repeat_rule,
  -- Repeats count from the time that the user chose, on the clock of the zone that they were in.
  anchor_at timestamptz(3) not null check (anchor_at >= '1900-01-01Z' and anchor_at < '3000-01-01Z'),
  zone text not null check (char_length(zone) <= 64),
  -- Only a pointer, so unchecked: the thread may still be in an outbox, and has its own policy.
  workspace_id uuid,
  thread_id uuid check ((thread_id is null) = (workspace_id is null)),
  deleted boolean not null default false,
  -- For each edited field, when its current value was chosen, in epoch milliseconds.
  decided_at jsonb not null default '{}',
  created_at timestamptz(3) not null,
  version bigint not null
);
create index reminders_changes on public.reminders (owner_id, version);
create index reminders_open on public.reminders (owner_id, version) where not done and not deleted;
create index reminders_done on public.reminders (owner_id, done_at, id) where done and not deleted;
