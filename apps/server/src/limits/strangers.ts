import type { ClientBase, Pool } from 'pg';
import type { Log } from '../log.ts';

interface Stranger {
  email: string;
  /** The other members of the workspaces that they are an admin of. */
  colleagues: number;
}

/** Those who lead the largest teams come first. */
export async function listStrangers(database: Pool | ClientBase): Promise<Stranger[]> {
  const { rows } = await database.query<Stranger>(`
    select users.email, count(distinct other.user_id)::integer as colleagues
    from private.strangers join public.users on id = user_id
    left join public.memberships own on own.user_id = id and own.role = 'admin' and not own.removed
    left join public.memberships other
      on other.workspace_id = own.workspace_id and other.user_id <> id and not other.removed
    group by id order by colleagues desc, users.created_at`);
  return rows;
}

/** The operator's own firm ends up so if its founder was not the first to sign up. */
export async function warnOfUnvouchedTeams(pool: Pool, log: Log): Promise<void> {
  const admins = (await listStrangers(pool)).filter(({ colleagues }) => colleagues > 0).length;
  if (admins === 0) return;
  log.warn(
    { admins },
    'A team that nobody has vouched for works here under small limits. If it is yours, run `team-task-threads vouch`.',
  );
}
