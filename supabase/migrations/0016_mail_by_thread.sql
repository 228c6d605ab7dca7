-- Some providers replace a mail's Message-ID, so a reply is also compared with all that its writer
-- was sent about the thread. Older rows can still be found by their Message-ID.
alter table private.mail_sent
  add column thread_id uuid,
  -- Checksums of its links and emoji, which those of its lines leave out.
  add column sign_sums integer[] not null default '{}';
create index mail_sent_of_thread on private.mail_sent (thread_id, user_id);
