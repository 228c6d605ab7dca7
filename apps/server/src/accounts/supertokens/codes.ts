import { CODE_MINUTES } from '@ttt/core/accounts/schemas';
import type { Pool } from 'pg';
import Passwordless from 'supertokens-node/recipe/passwordless';
import { tenantId } from './sdk.ts';

/** Replaces the address's earlier code. */
export async function createCode(pool: Pool, email: string): Promise<string> {
  const code = await Passwordless.createCode({ tenantId, email });
  await pool.query('delete from accounts.code_requests where expires_at < now()');
  await pool.query(
    `insert into accounts.code_requests values ($1, $2, $3, now() + make_interval(mins => $4))
     on conflict (email) do update
     set device_id = $2, pre_auth_session_id = $3, expires_at = excluded.expires_at`,
    [email, code.deviceId, code.preAuthSessionId, CODE_MINUTES],
  );
  return code.userInputCode;
}

/**
 * Whether the code proves the address. The SDK's `consumeCode` would make a second user beside the
 * one with the password, and linking the two is a paid feature. So the code is only checked there.
 */
export async function spendCode(pool: Pool, email: string, code: string): Promise<boolean> {
  const { rows } = await pool.query<{ deviceId: string; preAuthSessionId: string }>(
    `select device_id as "deviceId", pre_auth_session_id as "preAuthSessionId"
     from accounts.code_requests where email = $1 and expires_at > now()`,
    [email],
  );
  const [request] = rows;
  if (!request) return false;
  const { status } = await Passwordless.checkCode({ tenantId, ...request, userInputCode: code });
  if (status !== 'OK') return false;

  // Of two copies of the server that were given the code at once, one deletes the row.
  const spent = await pool.query(
    'delete from accounts.code_requests where email = $1 and device_id = $2',
    [email, request.deviceId],
  );
  return spent.rowCount === 1;
}
