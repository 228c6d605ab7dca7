-- Whether a thread was started with a first message, which follows once its files are uploaded.
-- Null where whoever started it did not say.
alter table public.threads add column with_message boolean;
