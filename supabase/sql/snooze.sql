-- A snooze lasts `until` a time, or while nobody else acts `after` the activity that the user saw.
-- Devices work out whether it is over, so nothing is written when it ends. Neither argument wakes
-- the thread.
create function workspace_mutations.snooze_thread(m app.mutation) returns void
language plpgsql set search_path = '' as $$
declare
  thread public.threads := app.thread_of(m);
  until timestamptz := m.args ->> 'until';
  after timestamptz := m.args ->> 'after';
begin
  perform app.require(until is null or after is null, 'invalid');
  perform app.require(coalesce(until, after, now()) between '2000-01-01' and '2999-01-01', 'invalid');
  insert into public.thread_reads (thread_id, user_id, workspace_id, snoozed_until, snoozed_after, archived)
  values (thread.id, m.user_id, m.stream_id, until, after, thread.status = 'finished')
  on conflict (thread_id, user_id) do update set snoozed_until = until, snoozed_after = after;
end $$;
