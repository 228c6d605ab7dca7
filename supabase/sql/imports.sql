-- A row of a task list is { key, source_id?, subject, assignee_id, status, due_on, note, private }.

create function app.import_key(task jsonb) returns bytea
language sql immutable set search_path = '' as $$
  select sha256(convert_to(task ->> 'key', 'UTF8'))
$$;

-- Whether the row was imported before, or was exported from here. A thread that `person` cannot
-- read does not count, since that would tell them of it.
create function app.is_imported(ws uuid, person uuid, task jsonb) returns boolean
language plpgsql stable set search_path = '' as $$
declare
  thread public.threads;
begin
  for thread in
    select * from public.threads where id = any (
      array(
        select thread_id from private.imported_rows where workspace_id = ws and key = app.import_key(task)
      ) || (task ->> 'source_id')::uuid
    )
  loop
    if thread.workspace_id = ws and app.takes_part(thread, person) then
      return true;
    end if;
  end loop;
  return false;
end $$;

create function signed_in.imported_keys(ws uuid, tasks jsonb) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  if app.role_of(ws, auth.uid()) is null then
    raise insufficient_privilege using message = 'not_member';
  elsif jsonb_array_length(tasks) > 1000 then
    raise sqlstate 'PT413' using message = 'Ask about at most 1,000 rows at a time.';
  end if;
  return (
    select coalesce(jsonb_agg(task -> 'key'), '[]') from jsonb_array_elements(tasks) task
    where app.is_imported(ws, auth.uid(), task)
  );
end $$;

-- For the preview: the keys of the rows that an import would pass over.
create function public.imported_keys(ws uuid, tasks jsonb) returns jsonb
language sql stable set search_path = '' as $$
  select signed_in.imported_keys(ws, tasks)
$$;
call app.expose('public.imported_keys');

create function app.import_thread(m app.mutation, task jsonb) returns uuid
language plpgsql set search_path = '' as $$
declare
  thread constant uuid := gen_random_uuid();
  new_status constant public.thread_status := task ->> 'status';
begin
  m.args := task - 'repeat' || jsonb_build_object('id', thread);
  perform workspace_mutations.create_thread(m);
  insert into private.imported_rows values (thread, m.stream_id, app.import_key(task));
  if task ->> 'note' <> '' then
    m.args := jsonb_build_object('id', gen_random_uuid(), 'thread_id', thread, 'body', task -> 'note');
    perform workspace_mutations.send_message(m);
  end if;
  update public.threads set status = new_status where id = thread and status <> new_status;
  return thread;
end $$;

create function workspace_mutations.import_threads(m app.mutation) returns void
language plpgsql set search_path = '' as $$
declare
  task jsonb;
  added uuid[] := '{}';
begin
  perform app.require(jsonb_array_length(m.args -> 'tasks') between 1 and 100, 'invalid');
  for task in select jsonb_array_elements(m.args -> 'tasks') loop
    if not app.is_imported(m.stream_id, m.user_id, task) then
      added := added || app.import_thread(m, task);
    end if;
  end loop;

  -- An import is nobody's news. Nothing has seen these rows yet, so they need no tombstones.
  delete from public.activity where thread_id = any (added);
  delete from private.alert_events where queued_at = now() and thread_id = any (added);
  delete from private.schedule using public.users
  where thread_id = any (added) and users.id = user_id and day <= (now() at time zone time_zone)::date;
end $$;
