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
    from public.messages where thread_id = any (threads) and seq = 1 and body <> ''
  );
end $$;
call app.expose('public.thread_notes');
