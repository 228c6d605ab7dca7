import type { Pool } from 'pg';
import { z } from 'zod';

const schema = z.object({
  calls_a_minute: z.number(),
  sockets_per_client: z.number(),
  sockets_per_server: z.number(),
});

export type GatewayLimits = z.output<typeof schema>;

/** The rows of `private.limits` that SQL cannot enforce. Hosted, Supabase has its own. */
export async function readGatewayLimits(pool: Pool): Promise<GatewayLimits> {
  const { rows } = await pool.query<{ limits: unknown }>(
    'select jsonb_object_agg(name, most) as limits from private.limits',
  );
  return schema.parse(rows[0]?.limits);
}
