-- The parts of Supabase that our SQL stands on, for plain PostgreSQL. The database's owner runs
-- this at every start, after roles.sql. It is never applied to a Supabase project.

do $$
begin
  -- Once only, so that a later start gives back nothing that a migration has revoked.
  if to_regnamespace('realtime') is not null then return; end if;

  create schema auth;
  create schema realtime;
  grant usage on schema public, auth, realtime to anon, authenticated, service_role;

  -- Supabase opens everything new in public to the API. So do we, or a forgotten revoke would
  -- show only there.
  alter default privileges in schema public grant all on tables to anon, authenticated, service_role;
  alter default privileges in schema public grant all on functions to anon, authenticated, service_role;
  alter default privileges in schema public grant all on sequences to anon, authenticated, service_role;

  -- Its select policies say who may listen to a topic. Here it never keeps a row.
  create unlogged table realtime.messages (
    id uuid primary key default gen_random_uuid(),
    topic text not null,
    extension text not null,
    event text,
    payload json,
    private boolean default false,
    inserted_at timestamp not null default now(),
    updated_at timestamp not null default now()
  );
  alter table realtime.messages enable row level security;
  grant select on realtime.messages to anon, authenticated, service_role;
end $$;

create or replace function auth.uid() returns uuid
language sql stable as $$
  select (nullif(current_setting('request.jwt.claims', true), '')::jsonb ->> 'sub')::uuid
$$;

create or replace function realtime.topic() returns text
language sql stable as $$
  select nullif(current_setting('realtime.topic', true), '')
$$;

-- Broadcasts wait in settings that are local to the transaction, so they roll back with it or with
-- a subtransaction, and cost no write. Each is a line of three JSON values parted by tabs. A full
-- page is set aside, or a transaction with many broadcasts would copy them all at each call.
-- Supabase's payloads are jsonb. Ours are json, which is passed on without being taken apart.
create or replace function realtime.send(payload json, event text, topic text, private boolean default true)
returns void
language plpgsql as $$
declare
  lines text := current_setting('realtime.lines', true);
  pages int;
begin
  -- The gateway has no public channels.
  if private is not true or topic is null or event is null then return; end if;

  lines := concat(
    lines, to_json(topic), E'\t', to_json(event), E'\t', replace(coalesce(payload, 'null')::text, E'\n', ' '), E'\n'
  );
  if octet_length(lines) > 65536 then
    pages := coalesce(nullif(current_setting('realtime.pages', true), '')::int, 0) + 1;
    perform set_config('realtime.pages', pages::text, true), set_config('realtime.page_' || pages, lines, true);
    lines := '';
  end if;
  lines := set_config('realtime.lines', lines, true);
end $$;

-- The rest is the gateway's own, and has no counterpart on Supabase.

-- What this transaction has broadcast. Deferred triggers run first, since they may add to it.
create or replace function realtime.collect() returns text
language plpgsql as $$
begin
  set constraints all immediate;
  if coalesce(current_setting('realtime.pages', true), '') = '' then
    return current_setting('realtime.lines', true);
  end if;
  return (
    select string_agg(current_setting('realtime.page_' || page), '' order by page)
    from generate_series(1, current_setting('realtime.pages')::int) page
  ) || current_setting('realtime.lines');
end $$;

-- Supabase's test for a join: put a message on the topic, see whether the caller can read it,
-- and roll back.
create or replace function realtime.may_listen(api_role text, claims text, channel text) returns boolean
language plpgsql as $$
declare
  probe uuid := gen_random_uuid();
  visible boolean;
begin
  insert into realtime.messages (id, topic, extension) values (probe, channel, 'broadcast');
  perform set_config('role', api_role, true), set_config('request.jwt.claims', claims, true),
          set_config('realtime.topic', channel, true);
  visible := exists (select from realtime.messages where id = probe);
  raise sqlstate 'RT000';
exception
  when sqlstate 'RT000' then return visible;
  when insufficient_privilege then return false;
end $$;

revoke execute on function realtime.may_listen from public;
