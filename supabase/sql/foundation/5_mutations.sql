-- What mutations are written with. A mutation is a function of one app.mutation, named as clients
-- name it, in `workspace_mutations` or `user_mutations`. A workspace's mutation runs with that
-- stream open and the user known to be a member.

create type app.mutation as (id uuid, stream_id uuid, user_id uuid, args jsonb);

-- Undoes the mutation and makes `code` its outcome, unless `condition` is true.
create function app.require(condition boolean, code text) returns void
language plpgsql set search_path = '' as $$
begin
  if condition is not true then
    raise exception using errcode = 'TT001', message = code;
  end if;
end $$;

-- Not now(): a transaction may have begun long before it got the stream's lock.
create function app.now() returns timestamptz
language plpgsql set search_path = '' as $$
begin
  return date_trunc('milliseconds', clock_timestamp());
end $$;

-- What JavaScript counts as white space. PostgreSQL's own `\s` depends on the locale.
create function app.white_space() returns text
language plpgsql immutable set search_path = '' as $$
begin
  return U&' \0009\000A\000B\000C\000D\00A0\1680\2000\2001\2002\2003\2004\2005\2006\2007'
    || U&'\2008\2009\200A\2028\2029\202F\205F\3000\FEFF';
end $$;

create function app.one_line(typed text) returns text
language plpgsql immutable set search_path = '' as $$
begin
  return btrim(
    regexp_replace(typed, '[\u0001-\u001F\u007F-\u009F' || app.white_space() || ']+', ' ', 'g')
  );
end $$;

-- Queues a side effect, which runs only if the transaction commits.
create function app.enqueue(kind text, payload jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  insert into private.jobs (kind, payload) values (kind, payload);
end $$;
