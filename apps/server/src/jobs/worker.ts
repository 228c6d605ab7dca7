import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import { within } from '../within.ts';
import { finishJob, leaseJobs, leaseSeconds, retryJob, type Job } from './queue.ts';

/** Throws to be tried again. A crash can repeat a job, so `id` serves as an idempotency key. */
export type JobHandler = (payload: unknown, job: Pick<Job, 'id' | 'attempts'>) => Promise<void>;

export interface Worker {
  /** Looks for jobs now, rather than within a second. */
  wake(): void;
  /** Waits briefly for jobs in progress. Any still unfinished run again when their lease ends. */
  stop(): Promise<void>;
}

const pollMs = 1000;
const stopGraceMs = 3000;
const timeLimitMs = (leaseSeconds * 1000) / 2;

/** Drains `private.jobs`. Each kind has its own loop, so a slow one holds up no other. */
export function startWorker(pool: Pool, handlers: Record<string, JobHandler>, log: Log): Worker {
  let stopped = false;
  let alarm = new AbortController();

  async function drain(kind: string, handler: JobHandler) {
    // oxlint-disable-next-line no-unmodified-loop-condition -- stop() sets it between turns
    while (!stopped) {
      // Taken before the query, so that a wake during it is not missed.
      const { signal } = alarm;
      const jobs = await leaseJobs(pool, kind).catch((err: unknown) => {
        log.warn({ err, kind }, 'Could not read the job queue');
        return [];
      });
      if (jobs.length) await Promise.all(jobs.map((job) => run(kind, job, handler)));
      else await sleep(pollMs, undefined, { signal }).catch(() => {});
    }
  }

  async function run(kind: string, job: Job, handler: JobHandler) {
    const { id, attempts, payload } = job;
    let record = finishJob;
    try {
      await within(timeLimitMs, handler(payload, { id, attempts }));
    } catch (err) {
      log.warn({ err, kind, id, attempts }, 'A job failed');
      record = retryJob;
    }
    await record(pool, job).catch((err: unknown) => {
      log.warn({ err, kind, id }, 'Could not record how a job ended');
    });
  }

  function wake() {
    alarm.abort();
    alarm = new AbortController();
  }

  const loops = Object.entries(handlers).map(([kind, handler]) => drain(kind, handler));
  return {
    wake,
    async stop() {
      stopped = true;
      wake();
      await within(stopGraceMs, Promise.all(loops)).catch(() => {
        log.warn('Stopped with jobs in progress, which will run again');
      });
    },
  };
}
