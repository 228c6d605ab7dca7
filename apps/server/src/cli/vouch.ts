import { DatabaseError, type Client } from 'pg';
import { withConnection } from '../database/connection.ts';
import { checkMigrated } from '../database/migrate.ts';
import { listStrangers } from '../limits/strangers.ts';
import { readSettings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { dataDirOf, type DataOptions } from './data-options.ts';
import { reachPrivateDatabase, usedSettings } from './local-data.ts';

export async function vouchCommand(address: string | undefined, options: DataOptions) {
  await using running = new AsyncDisposableStack();
  const url =
    readSettings({ dataDir: dataDirOf(options) }).databaseUrl ??
    (await reachPrivateDatabase(usedSettings(options).dataDir, running));
  await checkMigrated(url);
  console.log(
    await withConnection(url, (client) =>
      address === undefined ? describeStrangers(client) : vouchFor(client, address),
    ),
  );
}

async function describeStrangers(client: Client) {
  const strangers = await listStrangers(client);
  if (strangers.length === 0) return 'Every account is known.';
  return [
    'Nobody has vouched for these accounts, so they share small limits:',
    ...strangers.map(({ email, colleagues }) =>
      colleagues > 0 ? `  ${email} (admin of a team of ${colleagues + 1})` : `  ${email}`,
    ),
    "Run this again with the address of a team's founder to vouch for the whole team.",
  ].join('\n');
}

async function vouchFor(client: Client, address: string) {
  const { rows } = await client
    .query<{ count: number }>('select app.vouch_for($1)::integer as count', [address])
    .catch((error: unknown) => {
      const noAccount = error instanceof DatabaseError && error.code === 'P0001';
      throw noAccount ? new StartupError(error.message) : error;
    });
  const { count } = rows[0]!;
  if (count === 0) return 'That account was known already.';
  return `That account is now known. Others who became known through its invites: ${count - 1}.`;
}
