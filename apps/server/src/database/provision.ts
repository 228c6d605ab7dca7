import { escapeIdentifier } from 'pg';
import { bootstrap, createRoles } from './bootstrap.ts';
import { beginSetUp, withConnection } from './connection.ts';

/** Like the role that a Supabase project gives out, it is no superuser. */
export const ownerRole = 'ttt_owner';

/** Makes a bootstrapped database in the private cluster, if need be, and gives its owner's URL. */
export async function provision(adminUrl: string, name: string): Promise<string> {
  const url = await createDatabase(adminUrl, name);
  await bootstrap(url);
  return url;
}

/** The same with nothing in it. */
export async function createDatabase(adminUrl: string, name: string): Promise<string> {
  await withConnection(adminUrl, async (admin) => {
    await beginSetUp(admin);
    await createRoles(admin);
    const role = await admin.query('select from pg_roles where rolname = $1', [ownerRole]);
    if (!role.rowCount) {
      await admin.query(`create role ${ownerRole} login in role anon, authenticated, service_role`);
    }
    await admin.query('commit');

    const database = await admin.query('select from pg_database where datname = $1', [name]);
    if (!database.rowCount) {
      await admin.query(
        `create database ${escapeIdentifier(name)} owner ${ownerRole} template template0 encoding 'UTF8'`,
      );
    }
  });
  return urlFor(adminUrl, name, ownerRole);
}

/** The same cluster's URL for another database, and perhaps another role. */
export function urlFor(clusterUrl: string, database: string, role?: string): string {
  const url = new URL(clusterUrl);
  url.pathname = `/${encodeURIComponent(database)}`;
  if (role) url.searchParams.set('user', role);
  return url.href;
}
