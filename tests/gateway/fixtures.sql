-- A small product of its own, so that these tests are about the gateway and not about threads.

create table public.notes (author uuid not null default auth.uid(), body text not null unique);
alter table public.notes enable row level security;
create policy own_notes on public.notes for all to authenticated using (author = auth.uid());

-- Plain SQL with the caller's rights, which PostgreSQL may inline into the prepared statement.
create function public.my_notes() returns setof text language sql stable
  as $$ select body from public.notes $$;
create function public.members_only() returns int language sql immutable as $$ select 1 $$;
revoke execute on function public.members_only from public, anon;

create function public.add_note(body text) returns void language sql
  as $$ insert into public.notes (body) values (body) $$;
create function public.whoami() returns jsonb language sql stable as $$
  select jsonb_build_object('role', current_user, 'id', auth.uid(), 'limit', current_setting('statement_timeout'))
$$;
create function public.echo(value jsonb) returns jsonb language sql as $$ select value $$;
create function public.greet(name text, times int default 1, tags text[] default '{}') returns text
  language sql as $$ select repeat(name, times) || array_to_string(tags, '+') $$;
create function public.pairs(upto int) returns table (n int, square int) language sql
  as $$ select n, n * n from generate_series(1, upto) n $$;
create function public.pass_gate() returns text language sql
  as $$ select 'passed' from pg_advisory_xact_lock(1) $$;
create function public.fail(code text) returns void language plpgsql as $$
begin
  raise 'It failed' using errcode = code, detail = 'A detail', hint = 'A hint';
end $$;
create function private.hidden() returns int language sql as $$ select 1 $$;

create table public.listeners (topic text, person uuid);
create policy fixture_listeners on realtime.messages for select to authenticated
  using (exists (select from public.listeners l where l.topic = realtime.topic() and person = auth.uid()));

create function public.shout(topic text, payload jsonb, times int default 1) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform realtime.send(payload::json, 'news', topic, true) from generate_series(1, times);
end $$;

create function public.shout_and_retract(topic text) returns void language plpgsql as $$
begin
  perform public.shout(topic, '{"n": 1}');
  begin
    perform public.shout(topic, jsonb_build_object('retracted', repeat('x', 40000)), 3);
    raise 'Retracted';
  exception when raise_exception then null;
  end;
  perform public.shout(topic, '{"n": 2}');
end $$;

-- Each row broadcasts from a deferred trigger, and 'doomed' then fails its transaction.
create table public.late (topic text, word text);
create function public.announce_late() returns trigger language plpgsql as $$
begin
  perform public.shout(new.topic, jsonb_build_object('word', new.word));
  if new.word = 'doomed' then raise 'Too late'; end if;
  return null;
end $$;
create constraint trigger announce after insert on public.late initially deferred
  for each row execute function public.announce_late();
create function public.shout_late(topic text, word text) returns void language sql
  as $$ insert into public.late values (topic, word) $$;
