import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { JobHandler } from '../jobs/worker.ts';

const job = z.object({ workspace_id: z.string() });

/** Handles `erase_workspace` jobs. Each erases a batch and queues the next. */
export const createWorkspaceErasureHandler =
  (database: Database): JobHandler =>
  async (payload) => {
    const values = [job.parse(payload).workspace_id];
    await database.asOwner((sql) => sql.query('select app.erase_workspace($1)', values));
  };
