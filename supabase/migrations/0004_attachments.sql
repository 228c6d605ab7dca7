-- A stored file belongs to one message or one avatar. Sending and sweeping both insert this row,
-- so only one of them gets the file.
create table private.file_claims (
  bucket_id text not null,
  name text not null,
  -- The workspace of a message, or the user of an avatar.
  stream_id uuid,
  -- Nobody may read the file any more, and a job will remove it.
  released boolean not null default false,
  primary key (bucket_id, name)
);
create index file_claims_of_stream on private.file_claims (stream_id);
create index file_claims_released on private.file_claims (bucket_id) where released;
alter table private.file_claims enable row level security;
