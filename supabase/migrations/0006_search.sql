-- The words of each subject and message. They are kept apart because synced rows travel whole.
create table private.search_entries (
  thread_id uuid not null references public.threads on delete cascade,
  -- The message's number, or 0 for the subject.
  seq integer not null,
  workspace_id uuid not null,
  written_at timestamptz(3) not null,
  words tsvector not null,
  primary key (thread_id, seq)
);
create index search_entries_newest on private.search_entries (workspace_id, (seq = 0), written_at);
-- Every search reads the whole pending list, so keep it short.
create index search_entries_words on private.search_entries using gin (words)
  with (gin_pending_list_limit = 512);

-- The version of each workspace's stream up to which its messages are indexed.
create table private.search_progress (
  workspace_id uuid primary key references public.workspaces on delete cascade,
  version bigint not null default 0
) with (fillfactor = 20);

alter table private.search_entries enable row level security;
alter table private.search_progress enable row level security;
