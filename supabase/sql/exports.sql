-- People who are added as a private thread starts are logged before its first message.
create function signed_in.opening_message(thread uuid) returns setof public.messages
language sql stable set search_path = '' as $$
  select * from public.messages
  where thread_id = thread and event ->> 'type' is distinct from 'added'
  order by seq limit 1
$$;

-- What a list's CSV has in its Note column: each thread's opening message, by thread id.
create function public.thread_notes(threads uuid[]) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  if cardinality(threads) > 500 then
    raise sqlstate 'PT413' using message = 'Ask for at most 500 threads at a time.';
  end if;
  return (
    select coalesce(
      jsonb_object_agg(thread_id, jsonb_build_object('body', body, 'mention_ids', mention_ids)), '{}'
    )
    from unnest(threads) thread, signed_in.opening_message(thread) where body <> ''
  );
end $$;
call app.expose('public.thread_notes');
