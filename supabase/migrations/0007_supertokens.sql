-- SuperTokens checks a code only together with the ids of the request for it. Our app sends just
-- the address and the code, so the ids wait here. The code itself is kept by SuperTokens alone.
create table accounts.code_requests (
  email text primary key,
  device_id text not null,
  pre_auth_session_id text not null,
  expires_at timestamptz not null
);
create index on accounts.code_requests (expires_at);

alter table accounts.code_requests enable row level security;
