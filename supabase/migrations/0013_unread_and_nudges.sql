alter table public.threads
  -- Set while the last message is a deleted one: the time of the newest activity that is left.
  -- `last_actor_id` and `others_activity_at` leave deleted messages out too.
  add column undeleted_activity_at timestamptz(3),
  -- Null, or a list of { user_id, nudged_at }: each person's latest nudge, if it is recent.
  add column nudges jsonb;

-- Converted rows get their versions below, so that devices pull them.
alter table public.threads disable trigger user;

update public.threads set version = 0, nudges = (
  select jsonb_agg(jsonb_build_object('user_id', user_id, 'nudged_at', at) order by at)
  from (
    select event ->> 'user_id' as user_id, max(created_at) as at from public.messages
    where thread_id = threads.id and event ->> 'type' = 'nudge' and created_at > now() - interval '24 hours'
    group by 1
  ) latest
)
where nudged_at > now() - interval '24 hours';

with affected as (
  select * from public.threads where id in (select thread_id from public.messages where deleted)
),
actions as (
  select id, created_by as actor, created_at as at from affected
  union all
  select affected.id, author_id, messages.created_at
  from affected join public.messages on thread_id = affected.id
  where not deleted and (
    event ->> 'type' = 'repeated'
    or event ->> 'type' = 'handover' and status = 'finished' and messages.created_at > status_changed_at
  ) is not true
),
newest as (select distinct on (id) * from actions order by id, at desc),
counted as (
  select id, newest.actor, newest.at, max(actions.at) filter (where actions.actor <> newest.actor) as others_at
  from newest join actions using (id) group by id, newest.actor, newest.at
)
update public.threads
set version = 0, last_actor_id = actor, undeleted_activity_at = nullif(at, last_activity_at),
  others_activity_at = others_at
from counted
where counted.id = threads.id and (actor, at, others_at)
  is distinct from (last_actor_id, last_activity_at, others_activity_at);

with stamped as (
  update public.threads set version = numbered.version
  from (
    select threads.id, streams.version + row_number() over (partition by workspace_id) as version
    from public.threads join private.streams on streams.id = workspace_id where threads.version = 0
  ) numbered
  where numbered.id = threads.id
  returning workspace_id, threads.version
)
update private.streams set version = head
from (select workspace_id, max(version) as head from stamped group by 1) heads where id = workspace_id;

alter table public.threads enable trigger user;
alter table public.threads drop column nudged_at cascade;
