import type { Status } from './tables.ts';

export const statuses = ['in_progress', 'resolved', 'finished'] as const satisfies Status[];

export const statusLabel: Record<Status, string> = {
  in_progress: 'In progress',
  resolved: 'Resolved',
  finished: 'Finished',
};
