-- Credentials. Only the server's own role reaches this schema. The first four tables are
-- better-auth's and the last is rate-limiter-flexible's, under the names that they expect.
create schema accounts;

create table accounts."user" (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text not null unique,
  "emailVerified" boolean not null,
  image text,
  "createdAt" timestamptz not null default now(),
  "updatedAt" timestamptz not null default now()
);

create table accounts.session (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references accounts."user" on delete cascade,
  token text not null unique,
  "expiresAt" timestamptz not null,
  "ipAddress" text,
  "userAgent" text,
  "createdAt" timestamptz not null default now(),
  "updatedAt" timestamptz not null default now()
);
create index on accounts.session ("userId");

-- A user's password hash.
create table accounts.account (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references accounts."user" on delete cascade,
  "accountId" text not null,
  "providerId" text not null,
  password text,
  "accessToken" text,
  "refreshToken" text,
  "idToken" text,
  "accessTokenExpiresAt" timestamptz,
  "refreshTokenExpiresAt" timestamptz,
  scope text,
  "createdAt" timestamptz not null default now(),
  "updatedAt" timestamptz not null default now(),
  unique ("userId", "providerId")
);

-- Hashes of the e-mail codes that are waiting to be used.
create table accounts.verification (
  id uuid primary key default gen_random_uuid(),
  identifier text not null,
  value text not null,
  "expiresAt" timestamptz not null,
  "createdAt" timestamptz not null default now(),
  "updatedAt" timestamptz not null default now()
);
create index on accounts.verification (identifier);

create table accounts.throttle (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

alter table accounts."user" enable row level security;
alter table accounts.session enable row level security;
alter table accounts.account enable row level security;
alter table accounts.verification enable row level security;
alter table accounts.throttle enable row level security;
