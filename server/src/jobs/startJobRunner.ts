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
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(poolJobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      poolJobs.flatMap(job => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  });
}

/** graphile-worker alone would keep the jobs of a crashed process locked for 4 hours. */
async function sendHeartbeat({ db, logger }: ServerContext, poolIds: string[]): Promise<void> {
  try {
    await recordHeartbeat(db, poolIds);
    await unlockOrphanedJobs(db, HEARTBEAT_TIMEOUT_SEC);
  } catch (error) {
    logger.warn({ err: error }, 'Worker pool heartbeat failed');
  }
}

export async function startJobRunner(
  context: ServerContext,
  pgPool: pg.Pool,
): Promise<{ stop(): Promise<void> }> {
  const runners: Runner[] = [];
  const poolIds: string[] = [];
  for (const workerPool of new Set(jobs.map(job => job.workerPool))) {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', event => poolIds.push(event.workerPool.id));
    const poolJobs = jobs.filter(job => job.workerPool === workerPool);
    runners.push(await startWorkerPool(context, pgPool, poolJobs, events));
  }

  let heartbeat = sendHeartbeat(context, poolIds);
  const timer = setInterval(() => {
    heartbeat = sendHeartbeat(context, poolIds);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      clearInterval(timer);
      await heartbeat;
    },
  };
}
