-- The limits that an operator may change. docs/limits.md explains each.
create table private.limits (
  name text primary key,
  most bigint not null check (most >= 0)
);
insert into private.limits (name, most) values
  ('changes_a_day', 1000000),
  ('workspaces_per_user', 100),
  ('invites_per_address', 10),
  ('invites_per_sender', 500),
  ('invites_per_server', 2000),
  ('storage_mib_per_user', 20 * 1024),
  ('storage_mib_per_workspace', 100 * 1024),
  ('calls_a_minute', 100000),
  ('sockets_per_client', 10000),
  ('sockets_per_server', 20000);

-- A row for each stream, so that the stream's lock covers it and no writer waits for another.
-- Unlogged, since every push writes here, and a crash may as well forgive the day's count.
create unlogged table private.change_counts (
  user_id uuid not null references public.users on delete cascade,
  stream_id uuid not null,
  day date not null,
  changes bigint not null,
  primary key (user_id, stream_id)
) with (fillfactor = 20);

-- The last day's invite mails that were not accepted. The limits keep this table small.
create table private.invite_mails (
  id bigint generated always as identity primary key,
  invite_id uuid not null,
  sender_id uuid not null,
  address_hash bytea not null,
  sent_at timestamptz not null default now()
);

create index workspaces_of_creator on public.workspaces (created_by);

alter table private.limits enable row level security;
alter table private.change_counts enable row level security;
alter table private.invite_mails enable row level security;
