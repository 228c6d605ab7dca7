-- A series is a chain of threads. Only the newest holds the rule, and hands it to the next.

create function app.next_due_day(rule public.repeat_rule, anchor date, after date) returns date
language sql stable set search_path = '' as $$
  select (
    app.next_occurrence(
      rule, anchor::timestamp at time zone 'UTC', 'UTC', after::timestamp at time zone 'UTC'
    ) at time zone 'UTC'
  )::date
$$;

-- The next thread starts on the day after this one is due; one for weekdays waits for Monday.
create function app.arm_repeat() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (new.due_on, new.repeat) is distinct from (old.due_on, old.repeat) then
    delete from private.schedule where thread_id = new.id and kind = 'repeat';
    if new.due_on is not null and new.repeat is not null then
      insert into private.schedule (thread_id, kind, workspace_id, user_id, day, anchor)
      values (
        new.id, 'repeat', new.workspace_id, new.assignee_id,
        case new.repeat
          when 'weekdays' then app.next_due_day(new.repeat, new.due_on, new.due_on)
          else new.due_on + 1
        end,
        new.due_on
      );
    end if;
  else
    update private.schedule set user_id = new.assignee_id where thread_id = new.id and kind = 'repeat';
  end if;
  return null;
end $$;

create trigger arm_first_repeat after insert on public.threads
  for each row when (new.repeat is not null) execute function app.arm_repeat();

create trigger arm_repeat after update of due_on, repeat, assignee_id on public.threads
  for each row when (coalesce(new.repeat, old.repeat) is not null) execute function app.arm_repeat();

-- In Activity too, since the thread is likely to be finished and out of sight.
create function app.announce_series_end(thread public.threads) returns void
language plpgsql set search_path = '' as $$
declare
  m constant app.mutation := (gen_random_uuid(), thread.workspace_id, thread.created_by, '{}'::jsonb);
begin
  perform app.log_event(m, thread, '{"type": "repeat", "repeat": null, "creator_left": true}');
  perform app.record_activity(thread, thread.assignee_id, 'status', m.user_id, m.id);
end $$;

-- Starts one thread, however many days were missed. The series ends if its creator has gone.
create function app.repeat_thread(thread public.threads, series_anchor date, today date) returns void
language plpgsql set search_path = '' as $$
declare
  next_day constant date := app.next_due_day(thread.repeat, series_anchor, greatest(thread.due_on, today - 1));
  next public.threads;
  next_id constant uuid := gen_random_uuid();
  brief public.messages;
begin
  -- Counts as a decision, so that a change made offline before it cannot start a second series.
  update public.threads
  set repeat = null,
    decided_at = decided_at || jsonb_build_object('repeat', (extract(epoch from app.now()) * 1000)::bigint)
  where id = thread.id;
  if not app.can_read(thread, thread.assignee_id) then
    return;
  elsif not app.can_read(thread, thread.created_by) then
    perform app.announce_series_end(thread);
    return;
  end if;

  perform workspace_mutations.create_thread((
    next_id, thread.workspace_id, thread.created_by,
    jsonb_build_object(
      'id', next_id, 'subject', thread.subject, 'assignee_id', thread.assignee_id,
      'private', thread.private, 'due_on', next_day, 'repeat', thread.repeat
    )
  )::app.mutation);
  update private.schedule set anchor = series_anchor where thread_id = next_id and kind = 'repeat';
  -- Hearing of the assignment is enough for one morning.
  delete from private.schedule
  where thread_id = next_id and kind = 'due' and day = today and user_id <> thread.created_by;
  perform app.set_participant(next_id, person, true) from unnest(thread.participant_ids) person;

  select * into next from public.threads where id = next_id;
  perform app.follow(next, person) from unnest(next.participant_ids) person;
  select * into brief from signed_in.opening_message(thread.id)
  where author_id = thread.created_by and body <> '';
  if found then
    -- A leaver's name in place of their mention can make it too long. That must not stop the batch.
    perform app.attempt('send_message', array[(
      gen_random_uuid(), thread.workspace_id, thread.created_by,
      jsonb_build_object(
        'id', gen_random_uuid(), 'thread_id', next_id, 'body', brief.body, 'mentions', brief.mention_ids
      )
    )::app.mutation], array[thread.created_by]);
  end if;

  -- Not through app.append_messages, which would put it in the brief's place in the thread's row.
  -- Nor before the brief: where there is none, it keeps a later remark from being taken for one.
  update public.threads set message_count = message_count + 1 where id = next_id returning * into next;
  insert into public.messages (id, workspace_id, thread_id, seq, author_id, body, event, private, created_at)
  values (
    gen_random_uuid(), next.workspace_id, next_id, next.message_count, next.created_by, '',
    '{"type": "repeated"}', next.private, next.last_activity_at + interval '1 millisecond'
  );
end $$;
