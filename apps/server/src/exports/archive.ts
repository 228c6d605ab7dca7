import type { Attachment } from '@ttt/core/attachments/attachment';
import type { QueryResultRow } from 'pg';
import type { Database } from '../database/database.ts';
import type { Platform } from '../platform.ts';
import { safeFileName } from './file-name.ts';

export interface Exporter {
  userId: string;
  workspaceId: string;
}

interface WorkspaceRow {
  members: { id: string; photo: string | null }[];
}

interface MessageRow {
  id: string;
  thread_id: string;
  seq: number;
  attachments: Attachment[] | null;
}

const PAGE_SIZE = 2000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const WORKSPACE = `
  select id, name, created_by, created_at, (
    select jsonb_agg(member) from (
      select user_id as id, display_name, email, role, joined_at, removed,
        case when not removed then avatar_path end as photo
      from public.memberships where workspace_id = $1 order by joined_at
    ) member
  ) as members
  from public.workspaces where id = $1`;

/** Whole rows go into the archive, but for these columns, which only serve sync and lists. */
const BOOKKEEPING = [
  'version',
  'workspace_id',
  'decided_at',
  'last_message',
  'last_actor_id',
  'others_activity_at',
];

// The second `due_on` replaces the first, which the driver would make into an instant.
const THREADS = `
  select *, due_on::text
  from public.threads where workspace_id = $1 and id > $2 order by id limit ${PAGE_SIZE}`;

// The lateral join walks each thread's own index, whatever else the table holds.
const MESSAGES = `
  select message.* from unnest($1::uuid[]) with ordinality as listed (thread, place), lateral (
    select * from public.messages
    where thread_id = thread and seq > case when place = 1 then $2 else 0 end
    order by seq limit ${PAGE_SIZE}
  ) message
  order by place limit ${PAGE_SIZE}`;

export async function mayExport(database: Database, { userId, workspaceId }: Exporter) {
  const { rows } = await database.pool.query<{ role: string | null }>(
    'select app.role_of($1, $2) as role',
    [workspaceId, userId],
  );
  return rows[0]?.role === 'admin';
}

/**
 * The entries of a workspace's zip, made as they are asked for. One page is in memory at a time,
 * and no connection is held while the download waits.
 */
export async function* archiveEntries({ database, files }: Platform, exporter: Exporter) {
  const { userId, workspaceId } = exporter;
  const parts = { threads: 0, messages: 0 };
  const missing: string[] = [];

  /** With the admin's own rights. Losing them fails the download, rather than cutting it short. */
  async function read<Row extends QueryResultRow>(text: string, ...values: unknown[]) {
    const { rows } = await database.asUser(userId, (sql) => sql.query<Row>(text, values));
    if (!(await mayExport(database, exporter)))
      throw new Error('The exporter is no longer an admin.');
    return rows;
  }

  const part = (folder: keyof typeof parts, rows: object[]) =>
    json(`${folder}/${String(++parts[folder]).padStart(5, '0')}.json`, rows.map(contentOf));

  async function* stored(name: string, bucket: string, path: string) {
    const input = await files.read({ bucket, path });
    if (input) yield { name, input };
    else missing.push(name);
  }

  async function* messagesOf(threadIds: string[]) {
    for (let rest = threadIds, afterSeq = 0; ;) {
      const messages = await read<MessageRow>(MESSAGES, rest, afterSeq);
      const last = messages.at(-1);
      if (!last) return;
      yield part('messages', messages.map(withArchivePaths));
      for (const message of messages) yield* filesOf(message);
      rest = rest.slice(rest.indexOf(last.thread_id));
      afterSeq = last.seq;
    }
  }

  async function* filesOf(message: MessageRow) {
    for (const [index, file] of (message.attachments ?? []).entries())
      yield* stored(archivePath(message, file, index), 'attachments', file.storage_path);
  }

  const [workspace] = await read<WorkspaceRow>(WORKSPACE, workspaceId);
  const people = workspace?.members ?? [];
  const members = people.map((member) => ({
    ...member,
    photo: member.photo && photoPath(member.id),
  }));
  yield json('workspace.json', { format: 1, exported_at: new Date(), ...workspace, members });
  for (const { id, photo } of people) if (photo) yield* stored(photoPath(id), 'avatars', photo);
  for (let after = FIRST_ID; ;) {
    const threads = await read<{ id: string }>(THREADS, workspaceId, after);
    const last = threads.at(-1);
    if (!last) break;
    yield part('threads', threads);
    yield* messagesOf(threads.map(({ id }) => id));
    after = last.id;
  }
  if (missing.length > 0) yield json('missing-files.json', missing);
}

const json = (name: string, value: unknown) => ({ name, input: JSON.stringify(value, null, 1) });

const contentOf = (row: object) =>
  Object.fromEntries(Object.entries(row).filter(([column]) => !BOOKKEEPING.includes(column)));

const photoPath = (memberId: string) => `photos/${memberId}.jpg`;

const archivePath = (message: MessageRow, file: Attachment, index: number) =>
  `files/${message.id}/${safeFileName(index + 1, file.file_name)}`;

const withArchivePaths = (message: MessageRow) => ({
  ...message,
  attachments: (message.attachments ?? []).map((file, index) => ({
    ...file,
    storage_path: undefined,
    path: archivePath(message, file, index),
  })),
});
