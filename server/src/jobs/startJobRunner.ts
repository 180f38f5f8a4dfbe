import { EventEmitter } from 'node:events';

import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '../context.js';
import { recordHeartbeat, unlockOrphanedJobs } from '../repositories/workerPools.js';
import { jobs } from './index.js';
import type { Job } from './job.js';

const CONCURRENT_JOBS_PER_POOL = 4;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SEC = 30;

/** The queue stores the message of a thrown error, and a query error's message holds user content. */
function createTask(context: ServerContext, job: Job): Task {
  return async (payload, { abortSignal }) => {
    try {
      await job.run(context, payload, abortSignal);
    } catch (error) {
      abortSignal.throwIfAborted();
      context.logger.error({ err: error, job: job.name }, 'Job failed');
      throw new Error(`Job ${job.name} failed`);
    }
  };
}

function startWorkerPool(
  context: ServerContext,
  pgPool: pg.Pool,
  poolJobs: Job[],
  events: WorkerEvents,
): Promise<Runner> {
  return run({
    pgPool,
    events,
    concurrency: CONCURRENT_JOBS_PER_POOL,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a job result that cannot be stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(poolJobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      poolJobs.flatMap(job => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  });
}

export async function startJobRunner(
  context: ServerContext,
  pgPool: pg.Pool,
): Promise<{ stop(): Promise<void> }> {
  const runners = new Map<Job['workerPool'], Runner>();
  const poolIds = new Map<Job['workerPool'], string>();

  /** A pool stops itself when it cannot store a job's result, as in a database outage. */
  async function startMissingPools(): Promise<void> {
    for (const { workerPool: name } of jobs) {
      if (!runners.has(name)) {
        const events: WorkerEvents = new EventEmitter();
        events.once('pool:create', ({ workerPool }) => poolIds.set(name, workerPool.id));
        events.once('stop', () => runners.delete(name));
        const poolJobs = jobs.filter(job => job.workerPool === name);
        runners.set(name, await startWorkerPool(context, pgPool, poolJobs, events));
      }
    }
  }

  /** graphile-worker alone would keep the jobs of a crashed process locked for 4 hours. */
  async function runHeartbeat(): Promise<void> {
    await startMissingPools();
    await recordHeartbeat(context.db, [...poolIds.values()]);
    await unlockOrphanedJobs(context.db, HEARTBEAT_TIMEOUT_SEC);
  }

  await runHeartbeat();
  let heartbeat: Promise<void> | undefined;
  const timer = setInterval(() => {
    heartbeat ??= runHeartbeat()
      .catch((error: unknown) =>
        context.logger.warn({ err: error }, 'Worker pool heartbeat failed'),
      )
      .finally(() => (heartbeat = undefined));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await heartbeat;
      await Promise.all([...runners.values()].map(runner => runner.stop()));
    },
  };
}
