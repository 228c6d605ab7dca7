-- What each thread was imported with, by which its row is recognised after either has been edited.
alter table private.imported_rows
  -- Of the workspace's id and the subject in lower case.
  add column subject_hash bytea,
  add column assignee_id uuid,
  add column due_on date,
  add column note_id uuid;

-- For earlier imports, the thread as it stands is the best that is known. Their keys stay.
update private.imported_rows
set subject_hash = sha256(convert_to(threads.workspace_id || lower(threads.subject), 'UTF8')),
  assignee_id = threads.assignee_id,
  due_on = threads.due_on,
  note_id = (
    select id from public.messages
    where thread_id = threads.id and seq = 1 and event is null and author_id = threads.created_by
      and created_at < threads.created_at + interval '5 seconds'
  )
from public.threads where threads.id = imported_rows.thread_id;

alter table private.imported_rows
  alter column subject_hash set not null,
  alter column assignee_id set not null;
create index imported_rows_by_subject on private.imported_rows (subject_hash);
