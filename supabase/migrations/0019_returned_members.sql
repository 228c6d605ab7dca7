-- Whoever has been invited back already gets the private threads that they left with nobody in them.
-- The rows get their versions here: first the access, then the thread, as devices expect.
alter table public.thread_access disable trigger user;
alter table public.threads disable trigger user;

with waiting as (
  select threads.id, threads.workspace_id, assignee_id,
    streams.version + 2 * row_number() over (partition by streams.id) as version
  from public.threads
  join public.memberships on (memberships.workspace_id, user_id) = (threads.workspace_id, assignee_id)
  join private.streams on streams.id = threads.workspace_id
  where private and participant_ids = '{}' and not removed
),
granted as (
  update public.thread_access set granted = true, version = waiting.version - 1
  from waiting where thread_id = waiting.id and user_id = assignee_id
),
returned as (
  update public.threads set participant_ids = array[waiting.assignee_id], version = waiting.version
  from waiting where threads.id = waiting.id
),
resumed as (
  update private.schedule set paused = false from waiting where thread_id = waiting.id and kind = 'repeat'
)
update private.streams set version = head
from (select workspace_id, max(version) as head from waiting group by 1) heads where id = workspace_id;

alter table public.thread_access enable trigger user;
alter table public.threads enable trigger user;
