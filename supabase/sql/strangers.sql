-- Anyone can make any number of accounts, so a limit for each protects nobody. Strangers share
-- smaller limits instead. Known are the first account, and those whom someone known has let in.

create function app.is_stranger(person uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from private.strangers where user_id = person);
end $$;

create function app.note_stranger() returns trigger
language plpgsql set search_path = '' as $$
begin
  insert into private.strangers (user_id) select new.id where exists (select from public.users)
  on conflict do nothing;
  return new;
end $$;

create trigger note_stranger before insert on public.users
  for each row execute function app.note_stranger();

-- Makes an account known, and in turn those who accepted its invites. Gives how many that made
-- known. The operator calls this too.
create function app.vouch_for(address text) returns bigint
language plpgsql set search_path = '' as $$
declare
  person constant uuid := (select id from public.users where email = lower(btrim(address)));
  vouched bigint;
begin
  if person is null then
    raise exception 'No account has that address.';
  end if;
  with recursive circle (id) as (
    select person where app.is_stranger(person)
    union
    select invitee_id from circle join public.invites on invited_by = circle.id and status = 'accepted'
  )
  delete from private.strangers where user_id in (select id from circle);
  get diagnostics vouched = row_count;
  return vouched;
end $$;

-- Only ever from the sender to the invitee, so inviting someone known gains a stranger nothing.
create function app.vouch_for_invitee() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform app.vouch_for(new.email)
  where app.is_stranger(new.invitee_id) and not app.is_stranger(new.invited_by);
  return null;
end $$;

create trigger vouch_for_invitee after update of status on public.invites
  for each row when (new.status = 'accepted') execute function app.vouch_for_invitee();

create function app.strangers_file_bytes() returns numeric
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(sum(weight), 0) from private.strangers join app.file_weights on owner_id = user_id::text
  );
end $$;

-- The built-in gateway reports its disk here, and gets the reserve that strangers must leave free.
-- That grows with what they can add to a backup, so they never take more than half of the room.
create function app.report_free_disk(free_mib bigint, least_mib bigint) returns bigint
language plpgsql set search_path = '' as $$
declare
  reserve_mib constant bigint :=
    least_mib + (pg_database_size(current_database()) + app.strangers_file_bytes()) / (1024 * 1024);
begin
  update private.disk set in_reserve = not in_reserve where in_reserve <> (free_mib < reserve_mib);
  return reserve_mib;
end $$;

-- For an address with or without an account. Whoever has an invite from someone known still has to
-- get as far as accepting it.
create function app.is_unvouched(address text) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from public.users)
    and not exists (select from public.users where email = address and not app.is_stranger(id))
    and not exists (
      select from public.invites
      where email = address and status = 'pending' and expires_at > now()
        and not app.is_stranger(invited_by)
    );
end $$;

-- Whether the disk is too short for anything from this address.
create function app.is_held_back(address text) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return (select in_reserve from private.disk) and app.is_unvouched(address);
end $$;

-- Gives how far past the day's share a code for this address is, and whether any share is spent.
-- Strangers with an account or an invite have their own, which made-up addresses cannot use up.
create function app.count_code_mail(address text, out excess integer, out rationed boolean)
language plpgsql set search_path = '' as $$
declare
  today constant date := now() at time zone 'UTC';
  share constant bigint := app.most('codes_to_strangers');
begin
  excess := 0;
  rationed := share = 0 or exists (select from private.code_counts where day = today and requests >= share);
  if app.is_unvouched(address) then
    insert into private.code_counts as counted values (app.is_expected(address), today, 1)
    on conflict (expected) do update
    set requests = 1 + case when counted.day = today then counted.requests else 0 end, day = today
    returning greatest(requests - share, 0) into excess;
    rationed := rationed or excess > 0;
  end if;
end $$;

-- Whether the day has room for an alert mail or a digest to this person.
create function app.may_mail(person uuid) returns boolean
language sql stable set search_path = '' as $$
  select not app.is_stranger(person) or app.most('mails_to_strangers') > coalesce(
    (select sent from private.mail_counts where day = (now() at time zone 'UTC')::date), 0
  )
$$;

-- Counts one that has gone, so an outage uses nothing up. Gives whether it was the day's last.
create function app.count_mail(person uuid) returns boolean
language sql set search_path = '' as $$
  insert into private.mail_counts as counted (day, sent)
  select now() at time zone 'UTC', 1 where app.is_stranger(person)
  on conflict (only_row) do update
  set sent = 1 + case when counted.day = excluded.day then counted.sent else 0 end, day = excluded.day
  returning sent = app.most('mails_to_strangers')
$$;

-- Looks at the first change of a day in a stream and at each hundredth, so each hundred that has
-- been begun counts in full.
create function app.limit_strangers_changes() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (new.day, new.changes / 100) = (old.day, old.changes / 100)
    or not app.is_unvouched((select email from public.users where id = new.user_id))
  then
    return null;
  elsif (
    select sum(changes / 100 + 1) * 100 from private.change_counts join private.strangers using (user_id)
    where day = new.day
  ) > app.most('changes_of_strangers') then
    raise sqlstate 'PT429' using
      message = 'Too many changes today from accounts that nobody has vouched for.',
      detail = 'unvouched_day',
      hint = 'Send the same batch after midnight UTC.';
  end if;
  return null;
end $$;

create trigger limit_strangers_changes after insert or update on private.change_counts
  for each row execute function app.limit_strangers_changes();

-- That is for Supabase, whose disk we cannot see. Behind our own gateway a push pays nothing for it.
do $$
begin
  if to_regproc('realtime.collect') is not null then
    alter table private.change_counts disable trigger limit_strangers_changes;
  end if;
end $$;
