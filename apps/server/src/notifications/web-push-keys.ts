import type { Pool } from 'pg';

interface Keys {
  publicKey: string;
  privateKey: string;
}

/** The keys with which browsers know this server, made on first use. */
export async function webPushKeys(pool: Pool): Promise<Keys> {
  const { rows } = await pool.query<Keys>(
    'select public_key as "publicKey", private_key as "privateKey" from private.web_push_keys',
  );
  if (rows[0]) return rows[0];

  const { publicKey, privateKey } = (await import('web-push')).generateVAPIDKeys();
  await pool.query(
    `insert into private.web_push_keys (public_key, private_key) values ($1, $2)
     on conflict do nothing`,
    [publicKey, privateKey],
  );
  return webPushKeys(pool);
}
