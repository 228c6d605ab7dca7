-- Has a row while mail is set up. The server writes it when it starts.
create table private.mail_setup (
  only_row boolean primary key default true check (only_row),
  -- Null if mail only goes out.
  mailbox text
);

-- The secret part of an address: one to start threads in a workspace, and one for each thread that
-- the member has had mail about. A retired key is kept, to tell its member why it no longer works.
create table private.mail_keys (
  key text primary key,
  workspace_id uuid not null references public.workspaces on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  thread_id uuid references public.threads on delete cascade,
  retired boolean not null default false
);
create unique index mail_keys_current on private.mail_keys (user_id, workspace_id, thread_id)
  nulls not distinct where not retired;
create index mail_keys_of_user on private.mail_keys (user_id);
create index mail_keys_of_thread on private.mail_keys (thread_id);

create table private.mail_recipients (
  user_id uuid primary key references public.users on delete cascade,
  unsubscribe_key text not null unique,
  -- The last day, in their zone, for which a digest was queued.
  digest_on date
);

-- Checksums of the lines of each alert mail, which tell an answer from the quotation around it.
create table private.mail_sent (
  message_id text primary key,
  user_id uuid not null references public.users on delete cascade,
  line_sums integer[] not null,
  sent_at timestamptz not null default now()
);
create index mail_sent_by_age on private.mail_sent (sent_at);

-- A mail that has been dealt with. It is written in the transaction that posts or refuses the mail.
create table private.mail_received (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  -- It did not come from the member, as far as anyone can tell.
  suspect boolean not null,
  -- Checksums of the text that was left out of it, so that the member is told of each only once.
  cut_sums integer[],
  received_at timestamptz not null default now()
);
create index mail_received_of_user on private.mail_received (user_id, received_at);

-- How far each IMAP folder has been read.
create table private.mail_cursors (
  folder text primary key,
  uid_validity bigint not null,
  last_uid bigint not null
);

alter table private.mail_setup enable row level security;
alter table private.mail_keys enable row level security;
alter table private.mail_recipients enable row level security;
alter table private.mail_sent enable row level security;
alter table private.mail_received enable row level security;
alter table private.mail_cursors enable row level security;
