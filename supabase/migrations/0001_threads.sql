-- Every table in `public` is synced: its `version` is its place in one stream's order, and a row
-- is never deleted while a device may hold it, only emptied and flagged. Times have millisecond
-- precision, so that devices hold them exactly.

create type public.member_role as enum ('admin', 'member');
create type public.invite_status as enum ('pending', 'accepted', 'declined', 'revoked');
create type public.thread_status as enum ('in_progress', 'resolved', 'finished');
create type public.follow_state as enum ('none', 'following', 'muted');
create type public.repeat_rule as enum ('daily', 'weekdays', 'weekly', 'monthly');

-- One per workspace and one per user, under the same id.
create table private.streams (
  id uuid primary key,
  version bigint not null default 0,
  -- Changes on a restore, after which versions mean something else.
  identity uuid not null default gen_random_uuid(),
  -- Part of the broadcast topic; changes when a member is removed.
  epoch uuid not null default gen_random_uuid()
) with (fillfactor = 20);

create table private.outcomes (
  user_id uuid not null,
  mutation_id uuid not null,
  refusal text,
  created_at timestamptz not null default now(),
  primary key (user_id, mutation_id)
);

create table private.jobs (
  id bigint generated always as identity primary key,
  kind text not null,
  payload jsonb not null,
  run_at timestamptz not null default now(),
  attempts integer not null default 0,
  created_at timestamptz not null default now()
);
create index jobs_due on private.jobs (kind, run_at);

alter table private.streams enable row level security;
alter table private.outcomes enable row level security;
alter table private.jobs enable row level security;

create table public.users (
  id uuid primary key,
  email text not null unique,
  display_name text not null check (char_length(display_name) <= 60),
  avatar_path text,
  notify_assignments boolean not null default true,
  notify_mentions boolean not null default true,
  notify_replies boolean not null default true,
  notify_statuses boolean not null default true,
  mail_alerts boolean not null default true,
  mail_digest boolean not null default false,
  time_zone text not null default 'UTC',
  -- Minutes after midnight in that zone; equal for no quiet hours. Of the days, Monday is 1.
  quiet_from smallint not null default 0 check (quiet_from between 0 and 1439),
  quiet_to smallint not null default 0 check (quiet_to between 0 and 1439),
  quiet_days smallint[] not null default '{}'
    check (quiet_days <@ '{1,2,3,4,5,6,7}' and cardinality(quiet_days) < 7),
  created_at timestamptz(3) not null default now(),
  version bigint not null
);

create table public.workspaces (
  id uuid primary key,
  name text not null check (char_length(name) between 2 and 60),
  created_by uuid not null,
  created_at timestamptz(3) not null default now(),
  version bigint not null
);

-- Carries a copy of the profile, which keeps a removed member's name on their old messages.
create table public.memberships (
  workspace_id uuid not null references public.workspaces on delete cascade,
  user_id uuid not null,
  role public.member_role not null,
  email text not null,
  display_name text not null,
  avatar_path text,
  joined_at timestamptz(3) not null,
  removed boolean not null default false,
  version bigint not null,
  primary key (workspace_id, user_id)
);
create index memberships_of_user on public.memberships (user_id);

-- The same fact in the member's own stream, where they can still read it after a removal.
create table public.user_workspaces (
  user_id uuid not null references public.users on delete cascade,
  workspace_id uuid not null,
  removed boolean not null,
  version bigint not null,
  primary key (user_id, workspace_id)
);

create table public.invites (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null,
  workspace_name text not null,
  email text not null check (email ~ '^[^@\s]+@[^@\s]+\.[^@\s]+$' and char_length(email) <= 254),
  -- Null until the address has an account.
  invitee_id uuid references public.users on delete cascade,
  invited_by uuid not null,
  invited_by_name text not null,
  status public.invite_status not null default 'pending',
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz(3) not null,
  version bigint not null
);
create unique index invites_pending on public.invites (workspace_id, email) where status = 'pending';
create index invites_unclaimed on public.invites (email) where invitee_id is null;
create index invites_changes on public.invites (invitee_id, version);

create table public.threads (
  id uuid primary key,
  workspace_id uuid not null references public.workspaces on delete cascade,
  subject text not null check (char_length(subject) between 1 and 120),
  created_by uuid not null,
  assignee_id uuid not null,
  status public.thread_status not null default 'in_progress',
  status_changed_at timestamptz(3) not null,
  reassigned_at timestamptz(3),
  nudged_at timestamptz(3),
  -- A calendar day, the same in every zone.
  due_on date check (due_on between '1901-01-01' and '2998-12-31'),
  -- Held by the newest thread of a series, and counted from its due day.
  repeat public.repeat_rule,
  private boolean not null default false,
  -- Who can read a private thread; empty for the others.
  participant_ids uuid[] not null default '{}',
  message_count integer not null default 0,
  last_message jsonb,
  last_activity_at timestamptz(3) not null,
  last_actor_id uuid not null,
  -- The newest activity by anyone but the last actor, which is what can be unread for them.
  others_activity_at timestamptz(3),
  -- For each field, when its current value was chosen, in epoch milliseconds.
  decided_at jsonb not null default '{}',
  created_at timestamptz(3) not null,
  version bigint not null
);
create index threads_changes on public.threads (workspace_id, version);
create index threads_open on public.threads (workspace_id, version) where status <> 'finished';
create index threads_finished on public.threads (workspace_id, last_activity_at, id)
  where status = 'finished';
create index threads_finished_by_assignee
  on public.threads (workspace_id, assignee_id, last_activity_at, id) where status = 'finished';
create index threads_finished_by_creator
  on public.threads (workspace_id, created_by, last_activity_at, id) where status = 'finished';

-- Gaining or losing a private thread, as a row that only its user can see.
create table public.thread_access (
  thread_id uuid not null references public.threads on delete cascade,
  user_id uuid not null,
  workspace_id uuid not null,
  granted boolean not null,
  version bigint not null,
  primary key (thread_id, user_id)
);
create index thread_access_changes on public.thread_access (workspace_id, version);
create index thread_access_granted on public.thread_access (user_id, workspace_id) where granted;

create table public.messages (
  id uuid primary key,
  workspace_id uuid not null,
  thread_id uuid not null references public.threads on delete cascade,
  -- 1, 2, 3 within the thread: the order on screen, and how a device finds what it lacks.
  seq integer not null,
  author_id uuid not null,
  -- With mentions it is measured by app.resolve_mentions, since their tokens are longer than names.
  body text not null check (char_length(body) <= 5000 or mention_ids <> '{}'),
  mention_ids uuid[] not null default '{}',
  -- Null, or a list of { id, kind, file_name, mime, size_bytes, storage_path, width?, height? }.
  attachments jsonb,
  -- Null, or for each emoji the ids of those who chose it.
  reactions jsonb,
  -- Set on system messages, which the app words.
  event jsonb,
  private boolean not null,
  deleted boolean not null default false,
  created_at timestamptz(3) not null,
  edited_at timestamptz(3),
  version bigint not null,
  unique (thread_id, seq)
);
create index messages_changes on public.messages (workspace_id, version);

create table public.thread_reads (
  thread_id uuid not null references public.threads on delete cascade,
  user_id uuid not null,
  workspace_id uuid not null,
  last_read_at timestamptz(3),
  -- Set by "Mark unread", since the read mark never moves back.
  unread_from timestamptz(3),
  snoozed_until timestamptz(3),
  -- Snoozed until someone else's activity is later than this.
  snoozed_after timestamptz(3),
  follow public.follow_state not null default 'none',
  -- The thread is finished, so devices need not load this row at start.
  archived boolean not null,
  version bigint not null,
  primary key (thread_id, user_id)
);
create index thread_reads_changes on public.thread_reads (user_id, version);
create index thread_reads_open on public.thread_reads (user_id, version) where not archived;

-- How many finished threads a user has delegated to each person; devices hold only open ones.
create table public.finished_counts (
  workspace_id uuid not null references public.workspaces on delete cascade,
  user_id uuid not null,
  assignee_id uuid not null,
  count integer not null,
  version bigint not null,
  primary key (workspace_id, user_id, assignee_id)
);
create index finished_counts_changes on public.finished_counts (user_id, version);
