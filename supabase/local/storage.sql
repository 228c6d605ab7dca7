-- Supabase Storage's tables, with the columns that our SQL and the gateway use. Like bootstrap.sql,
-- this runs at every start and is never applied to a Supabase project.

do $$
begin
  if to_regnamespace('storage') is not null then return; end if;

  create schema storage;
  grant usage on schema storage to anon, authenticated, service_role;

  create table storage.buckets (
    id text primary key,
    name text not null unique,
    public boolean default false,
    file_size_limit bigint,
    allowed_mime_types text[]
  );
  alter table storage.buckets enable row level security;

  create table storage.objects (
    id uuid primary key default gen_random_uuid(),
    bucket_id text not null references storage.buckets,
    name text not null,
    owner_id text,
    -- Holds `size` and `mimetype`.
    metadata jsonb,
    created_at timestamptz not null default now(),
    unique (bucket_id, name)
  );
  create index on storage.objects (owner_id);
  alter table storage.objects enable row level security;
  grant select, insert on storage.objects to authenticated;
end $$;
