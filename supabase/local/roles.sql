-- Supabase's API roles, for plain PostgreSQL. The current user becomes able to act as each.
do $$
declare
  api_role text;
  -- From PostgreSQL 16, being a member of a role is not enough to switch to it.
  needed text := case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end;
begin
  foreach api_role in array array['anon', 'authenticated', 'service_role'] loop
    if to_regrole(api_role) is null then
      execute format('create role %I nologin noinherit', api_role);
    end if;
    if not pg_has_role(api_role, needed) then
      execute format('grant %I to current_user', api_role);
    end if;
  end loop;
end $$;
