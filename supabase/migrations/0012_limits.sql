-- The limits that an operator may change. docs/limits.md explains each.
create table private.limits (
  name text primary key,
  most bigint not null check (most >= 0)
);
insert into private.limits (name, most) values
  ('changes_a_day', 1000000),
  ('changes_of_strangers', 100000),
  ('codes_to_strangers', 200),
  ('mails_to_strangers', 500),
  ('workspaces_per_user', 100),
  ('invites_per_address', 10),
  ('invites_per_sender', 500),
  ('invites_per_server', 2000),
  ('invites_per_stranger', 100),
  ('invites_of_strangers', 200),
  ('storage_mib_of_strangers', 5 * 1024),
  ('storage_mib_per_user', 20 * 1024),
  ('storage_mib_per_workspace', 100 * 1024),
  ('calls_a_minute', 100000),
  ('sockets_per_client', 10000),
  ('sockets_per_server', 20000);

-- A row for each stream, so that the stream's lock covers it and no writer waits for another.
-- Unlogged, since every push writes here, and a crash may as well forgive the day's count.
create unlogged table private.change_counts (
  -- No foreign key, or deleting an account would free its share of a joint limit.
  user_id uuid not null,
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

-- A day's requests for sign-in codes, for addresses that nobody has vouched for.
create table private.code_counts (
  -- Whether they have an account or an invite.
  expected boolean primary key,
  day date not null,
  requests integer not null
);

-- A day's alert mails and digests to accounts that nobody has vouched for.
create table private.mail_counts (
  only_row boolean primary key default true check (only_row),
  day date not null,
  sent integer not null
);

-- Accounts that nobody has vouched for. A row outlives its account, whose files and mails still count.
create table private.strangers (user_id uuid primary key);

-- Whether the disk is down to the reserve for known people. Hosted, it never is.
create table private.disk (
  only_row boolean primary key default true check (only_row),
  in_reserve boolean not null default false
);
insert into private.disk default values;

create index workspaces_of_creator on public.workspaces (created_by);
create index invites_of_sender on public.invites (invited_by);
create index invites_of_address on public.invites (email) where status = 'pending';

alter table private.limits enable row level security;
alter table private.change_counts enable row level security;
alter table private.invite_mails enable row level security;
alter table private.code_counts enable row level security;
alter table private.mail_counts enable row level security;
alter table private.strangers enable row level security;
alter table private.disk enable row level security;
