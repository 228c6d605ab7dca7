-- `protocol` is the sync protocol that the app speaks; scripts may leave it out.
create function signed_in.check_protocol(protocol integer) returns void
language plpgsql immutable set search_path = '' as $$
begin
  if protocol < 1 then
    raise sqlstate 'PT426' using message = 'app_too_old', hint = 'Update the app.';
  end if;
end $$;

-- A user's own mutations may reach into any of their workspaces, so all of those are locked first,
-- in order. The lock on the user's row puts their devices in line.
create function app.lock_account(person uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  perform from public.users where id = person for no key update;
  if not found then
    return false;
  end if;
  perform from private.streams
  where id in (
    select workspace_id from public.memberships where user_id = person and not removed
    union all
    select workspace_id from public.invites where invitee_id = person and status = 'pending'
  )
  order by id
  for update;
  return true;
end $$;

-- Gives the refusal, or null. Arguments that can never be valid are a refusal too, since a retry
-- would block the outbox for ever; any other error aborts the batch.
create function app.apply_mutation(name text, m app.mutation) returns text
language plpgsql set search_path = '' as $$
declare
  handler text := format(
    '%I.%I',
    case when m.stream_id = m.user_id then 'user_mutations' else 'workspace_mutations' end,
    coalesce(nullif(name, ''), '?')
  );
begin
  if to_regproc(handler) is null then
    return 'unknown_mutation';
  end if;
  execute 'select ' || handler || '($1)' using m;
  return null;
exception
  when sqlstate 'TT001' then
    return sqlerrm;
  when check_violation or not_null_violation or unique_violation or invalid_text_representation
    or invalid_datetime_format or datetime_field_overflow or numeric_value_out_of_range
    or invalid_time_zone_displacement_value or invalid_parameter_value
  then
    return 'invalid';
end $$;

-- The version is null while the transaction has rows for the stream that are not stamped yet.
create function app.head_of(stream private.streams) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'stream', stream.id,
    'identity', stream.identity,
    'version', case
      when position(stream.id::text in current_setting('app.unstamped', true)) > 0 then null
      when current_setting('app.stream', true) = stream.id::text then current_setting('app.head')::bigint
      else stream.version
    end
  );
end $$;

-- Applies a batch in order, each mutation at most once. `heads` says how far the pushed stream and
-- the user's own must be read to hold the batch's effects.
create function app.push(person uuid, stream uuid, mutations jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  own_stream constant boolean := stream = person;
  locked boolean;
  remembered boolean;
  item jsonb;
  m app.mutation;
  outcome text;
  outcomes jsonb := '[]';
begin
  if jsonb_typeof(mutations) is distinct from 'array' then
    raise sqlstate 'PT400' using message = 'mutations must be a list of { id, name, args }.';
  elsif jsonb_array_length(mutations) > 100 then
    raise sqlstate 'PT413' using message = 'A push takes at most 100 mutations.';
  end if;

  if own_stream then
    locked := app.lock_account(person);
  else
    -- Checked again under the lock; this look only keeps outsiders from taking it.
    locked := app.role_of(stream, person) is not null;
    if locked and current_setting('app.stream', true) is distinct from stream::text then
      perform app.open_stream(stream);
    end if;
  end if;
  -- A former member's refusals are kept too, or a late repeat would be applied once they are back,
  -- while their device shows it as unsent.
  remembered := locked;
  if not locked then
    remembered := exists (select from public.memberships where workspace_id = stream and user_id = person);
  end if;
  if remembered then
    perform app.count_changes(person, stream, mutations);
  end if;

  for place in 0 .. jsonb_array_length(mutations) - 1 loop
    item := mutations -> place;
    m := row((item ->> 'id')::uuid, stream, person, item -> 'args');
    if m.id is null then
      raise sqlstate 'PT400' using message = 'Each mutation needs a UUID as its id.';
    end if;

    select refusal into outcome from private.outcomes where user_id = person and mutation_id = m.id;
    if not found then
      if locked and (own_stream or app.role_of(stream, person) is not null) then
        outcome := app.apply_mutation(item ->> 'name', m);
      else
        outcome := 'not_member';
      end if;
      if remembered then
        insert into private.outcomes (user_id, mutation_id, refusal) values (person, m.id, outcome);
      end if;
    end if;
    outcomes := outcomes || jsonb_build_object('id', m.id, 'refusal', outcome);
  end loop;

  -- Our gateway runs waiting pushes to a stream as one transaction, whose last push publishes.
  if current_setting('request.more_calls', true) is distinct from 'true' then
    perform app.publish();
  end if;
  return jsonb_build_object(
    'outcomes', outcomes,
    'heads', (
      select coalesce(jsonb_agg(app.head_of(streams)), '[]')
      from private.streams
      where id in (person, case when locked then stream end)
    )
  );
end $$;

create function signed_in.push(stream uuid, mutations jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  return app.push(auth.uid(), stream, mutations);
end $$;

create function public.push(stream uuid, mutations jsonb, protocol integer default null)
returns jsonb
language plpgsql set search_path = '' as $$
begin
  perform signed_in.check_protocol(protocol);
  return signed_in.push(stream, mutations);
end $$;
call app.expose('public.push');
