-- Returns a thread to its assignee with a reason, both or neither. The reason is an ordinary
-- message, which comes straight after the status event and is named by its `reason_id`.
create function workspace_mutations.send_back(m app.mutation) returns void
language plpgsql set search_path = '' as $$
begin
  m.args := m.args || '{"status": "in_progress"}';
  perform app.change_status(m, jsonb_build_object('reason_id', (m.args ->> 'id')::uuid));
  perform app.send_messages(array[m]);
end $$;
