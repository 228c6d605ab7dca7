-- A change to a thread that was saved, and then replaced by someone who had not seen it. Only
-- `user_id`, whose change it was, can read the row. Dismissing it empties both values.
create table public.overwrites (
  -- Of the mutation that won.
  id uuid primary key,
  workspace_id uuid not null,
  thread_id uuid not null references public.threads on delete cascade,
  user_id uuid not null,
  -- A column of `threads`.
  field text not null,
  value text,
  winner_id uuid not null,
  winning_value text,
  dismissed boolean not null default false,
  created_at timestamptz(3) not null,
  version bigint not null
);
create index overwrites_changes on public.overwrites (workspace_id, version);
create index overwrites_of_thread on public.overwrites (thread_id);
