import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '../context.js';
import { jobs } from './index.js';
import type { Job } from './job.js';

const CONCURRENT_JOB_COUNT = 4;

/** The queue stores the message of a thrown error, and a query error's message holds user content. */
async function runJob(context: ServerContext, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, payload);
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, 'Job failed');
    throw new Error(`Job ${job.name} failed`);
  }
}

export function startJobRunner(context: ServerContext, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, payload => runJob(context, job, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(job => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  });
}
