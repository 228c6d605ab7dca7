-- A removed member's threads go to their creator, else the removing admin, else the
-- longest-serving admin. A private thread stays among its participants; with none left it keeps
-- its old assignee, and nobody can read it until they are back.
create function app.hand_over_threads(m app.mutation, leaver uuid) returns void
language plpgsql set search_path = '' set jit = off as $$
declare
  heirs constant uuid[] := array(
    select user_id from public.memberships where workspace_id = m.stream_id and not removed
    order by user_id = m.user_id desc, role, joined_at, user_id
  );
  moment constant timestamptz := app.now();
  open_ids uuid[];
  thread public.threads;
begin
  -- Counting thread by thread would rewrite the same few rows thousands of times.
  perform set_config('app.counting_together', 'true', true);

  with handovers as materialized (
    select id, case
      when created_by = any (heirs) and (not private or created_by = any (participant_ids)) then created_by
      when not private then heirs[1]
      else (select person from unnest(heirs) person where person = any (participant_ids) limit 1)
    end as heir,
    -- Old history only changes hands. A message and a follower for each would triple the cost.
    status <> 'finished' or row_number() over (order by last_activity_at desc) <= 500 as noted,
    greatest(moment, last_activity_at + interval '1 millisecond') as at
    from public.threads where workspace_id = m.stream_id and assignee_id = leaver
  ),
  handed as (
    update public.threads
    set assignee_id = heir, reassigned_at = moment,
      message_count = message_count + (noted and status = 'finished')::integer
    from handovers where threads.id = handovers.id and heir is not null
    returning threads.id, workspace_id, created_by, assignee_id, status, private, message_count, noted, at
  ),
  -- On a finished thread the message is on record without counting as activity.
  recorded as (
    insert into public.messages (id, workspace_id, thread_id, seq, author_id, body, event, private, created_at)
    select gen_random_uuid(), workspace_id, id, message_count, m.user_id, '',
      app.handover_event(assignee_id, leaver), private, at
    from handed where noted and status = 'finished'
  ),
  followed as (
    insert into public.thread_reads as mark (thread_id, user_id, workspace_id, follow, archived)
    select id, assignee_id, workspace_id, 'following', status = 'finished' from handed
    where noted and not exists (
      select from public.thread_reads where thread_id = id and user_id = assignee_id and follow <> 'none'
    )
    on conflict (thread_id, user_id) do update set follow = 'following'
  ),
  -- Only a creator who is still here has counts, and such a creator is always the heir.
  counted as (
    insert into public.finished_counts as counts (workspace_id, user_id, assignee_id, count)
    select m.stream_id, created_by, leaver, -count(*) from handed
    where status = 'finished' and assignee_id = created_by
    group by created_by
    on conflict (workspace_id, user_id, assignee_id) do update set count = counts.count + excluded.count
  )
  select array_agg(id) into open_ids from handed where status <> 'finished';
  perform set_config('app.counting_together', '', true);

  for thread in select * from public.threads where id = any (open_ids) order by last_activity_at loop
    m.id := gen_random_uuid();
    perform app.log_event(m, thread, app.handover_event(thread.assignee_id, leaver));
  end loop;
end $$;

create function app.handover_event(heir uuid, leaver uuid) returns jsonb
language sql immutable set search_path = '' as $$
  select jsonb_build_object('type', 'handover', 'assignee_id', heir, 'leaver_id', leaver)
$$;
