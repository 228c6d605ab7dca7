-- A phone or a browser that takes push. Its id is a secret that only the device knows, with which
-- it can unregister after its session has ended.
create table private.devices (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web')),
  -- An Expo push token, or a Web Push endpoint with its `keys`.
  token text not null unique,
  keys jsonb,
  updated_at timestamptz not null default now()
);
create index devices_of_user on private.devices (user_id);

-- What has happened, before anyone has worked out who hears of it. Every message writes a row here,
-- so it has no foreign key and no second index.
create table private.alert_events (
  id bigint generated always as identity primary key,
  thread_id uuid not null,
  message_id uuid,
  actor_id uuid,
  -- `people` hear of it as `kind`, and the thread's other followers as `followers_kind`, if set.
  people uuid[] not null,
  kind text not null,
  followers_kind text,
  happened_at timestamptz not null,
  -- The same for everything that one transaction queued.
  queued_at timestamptz not null default now()
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);

-- The ways out that are switched on.
create table private.alert_channels (
  name text primary key,
  -- One alert for each device on these platforms; null for one alert a person.
  platforms text[],
  delay interval not null default '0'
);

-- What waits to go to one person by one channel. It holds ids, never text.
create table private.alerts (
  id uuid primary key default gen_random_uuid(),
  channel text not null references private.alert_channels on delete cascade,
  user_id uuid not null,
  -- No foreign key, or a sign-out could fail a whole batch of routing.
  device_id uuid,
  thread_id uuid not null,
  message_id uuid,
  actor_id uuid,
  kind text not null,
  happened_at timestamptz not null,
  queued_at timestamptz not null,
  run_at timestamptz not null,
  attempts integer not null default 0,
  -- Set while it is being sent. A repeat after a crash is then the same push, which Knock drops.
  badge integer,
  -- Quiet hours have held it back.
  held boolean not null default false
);
create index alerts_due on private.alerts (channel, run_at);
create index alerts_of_user on private.alerts (user_id, channel, queued_at);

-- Expo's tickets, until their receipts say whether the device still exists.
create table private.push_tickets (
  id text primary key,
  device_id uuid not null,
  created_at timestamptz not null default now(),
  check_at timestamptz not null default now() + interval '15 minutes'
);
create index push_tickets_due on private.push_tickets (check_at);

-- In the database, so that every copy of the server and the edge function sign alike.
create table private.web_push_keys (
  only_row boolean primary key default true check (only_row),
  public_key text not null,
  private_key text not null
);

-- Has a row when the dispatcher runs as an edge function.
create table private.edge_dispatcher (
  only_row boolean primary key default true check (only_row),
  url text not null,
  secret text not null default gen_random_uuid()
);

-- The second of the last wake-up. A sequence, because setting one takes no lock.
create sequence private.edge_dispatcher_woken;

alter table private.devices enable row level security;
alter table private.alert_events enable row level security;
alter table private.alert_channels enable row level security;
alter table private.alerts enable row level security;
alter table private.push_tickets enable row level security;
alter table private.web_push_keys enable row level security;
alter table private.edge_dispatcher enable row level security;
