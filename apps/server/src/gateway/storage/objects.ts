import type { ClientBase } from 'pg';
import type { FileAddress } from '../../files/file-store.ts';

type Sql = Pick<ClientBase, 'query'>;

export interface StoredObject {
  id: string;
  mime: string;
  size: number;
}

export async function findObject(sql: Sql, { bucket, path }: FileAddress) {
  const { rows } = await sql.query<StoredObject>(
    `select id, metadata ->> 'mimetype' as mime, metadata -> 'size' as size
     from storage.objects where bucket_id = $1 and name = $2`,
    [bucket, path],
  );
  return rows[0];
}

export async function hasObject(sql: Sql, id: string) {
  const { rowCount } = await sql.query('select from storage.objects where id = $1', [id]);
  return rowCount === 1;
}

export async function insertObject(
  sql: Sql,
  { id, bucket, path, ownerId, mime, size }: FileAddress & StoredObject & { ownerId: string },
) {
  await sql.query(
    'insert into storage.objects (id, bucket_id, name, owner_id, metadata) values ($1, $2, $3, $4, $5)',
    [id, bucket, path, ownerId, { mimetype: mime, size }],
  );
}

export async function findBucket(sql: Sql, bucket: string) {
  const { rows } = await sql.query<{ mostBytes: number | null; mimes: string[] | null }>(
    `select file_size_limit::float8 as "mostBytes", allowed_mime_types as mimes
     from storage.buckets where id = $1`,
    [bucket],
  );
  return rows[0];
}
