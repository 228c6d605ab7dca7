-- Every thread of a series carries its rule. The newest one is what the next is made from.
alter table public.threads
  -- The series' first thread. Null until there is a second.
  add column series_id uuid,
  add column has_next boolean not null default false;
create index threads_of_series on public.threads (series_id) where series_id is not null;
create unique index threads_newest_of_series on public.threads (series_id)
  where series_id is not null and not has_next;

-- A stored file that several threads show, with a row for each. Other files have none.
create table private.shared_files (
  thread_id uuid not null references public.threads on delete cascade,
  path text not null,
  primary key (thread_id, path)
);
create index shared_files_by_path on private.shared_files (path);
alter table private.shared_files enable row level security;

-- A private series that nobody is in waits for its assignee's return.
update private.schedule set paused = true
from public.threads
where id = thread_id and kind = 'repeat' and private and participant_ids = '{}';

-- Until now a thread gave its rule to the next and kept no link, only the time of doing so.
create temporary table handed_on on commit drop as
select id, created_by, subject, assignee_id, created_at, workspace_id, private,
  to_timestamp((decided_at ->> 'repeat')::bigint / 1000.0) as ended_at, null::uuid as next_id
from public.threads
where repeat is null and decided_at ? 'repeat'
  -- Unless the rule ended there, which the thread's last line about it would say.
  and (
    select event -> 'repeat' from public.messages
    where thread_id = threads.id and event ->> 'type' = 'repeat' order by seq desc limit 1
  ) is distinct from 'null';
create index on handed_on (created_by, ended_at);
create unique index on handed_on (id);
create index on handed_on (next_id);
analyze handed_on;

do $$
declare
  started public.threads;
  in_order constant public.threads[] := array(
    select threads from public.messages join public.threads on threads.id = thread_id
    where event ->> 'type' = 'repeated' order by messages.workspace_id, messages.version
  );
begin
  foreach started in array in_order loop
    update handed_on set next_id = started.id where id = (
      select id from handed_on
      where (created_by, workspace_id, private) = (started.created_by, started.workspace_id, started.private)
        and ended_at between started.created_at - interval '2 seconds' and started.created_at
        and next_id is null and id <> started.id
      order by subject = started.subject desc, assignee_id = started.assignee_id desc, ended_at desc
      limit 1
    );
  end loop;

  -- A stop that came too late changed nothing but that time. Then only the likeness is left.
  foreach started in array in_order loop
    continue when exists (select from handed_on where next_id = started.id);
    update handed_on set next_id = started.id where id = (
      select id from handed_on
      where (created_by, workspace_id, private) = (started.created_by, started.workspace_id, started.private)
        and (subject, assignee_id) = (started.subject, started.assignee_id)
        and created_at < started.created_at and ended_at > started.created_at and next_id is null
      order by created_at desc
      limit 1
    );
  end loop;
end $$;

-- The triggers are still the earlier release's, and would start a series from each of these
-- threads. So the rows get their new versions here.
alter table public.threads disable trigger user;

with recursive chain as (
  select id, id as series_id, next_id from handed_on first
  where next_id is not null and not exists (select from handed_on where next_id = first.id)
  union all
  select chain.next_id, series_id, handed_on.next_id
  from chain left join handed_on on handed_on.id = chain.next_id
  where chain.next_id is not null
),
joined as (
  update public.threads
  set series_id = chain.series_id,
    has_next = chain.next_id is not null,
    repeat = newest.repeat,
    decided_at = threads.decided_at - 'repeat'
      || jsonb_strip_nulls(jsonb_build_object('repeat', newest.decided_at -> 'repeat')),
    version = chain.version
  from (
    select chain.*, streams.version + row_number() over (partition by streams.id) as version
    from chain join public.threads using (id) join private.streams on streams.id = workspace_id
  ) chain
  join chain last on last.series_id = chain.series_id and last.next_id is null
  join public.threads newest on newest.id = last.id
  where threads.id = chain.id
  returning threads.workspace_id, threads.version
)
update private.streams set version = head
from (select workspace_id, max(version) as head from joined group by workspace_id) heads
where id = workspace_id;

alter table public.threads enable trigger user;
