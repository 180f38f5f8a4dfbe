import type { ServerContext } from '../context.js';
import type { JobType } from '../repositories/jobQueue.js';

export interface Job {
  name: string;
  /** A cron expression, for a job that runs on a schedule. */
  schedule?: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

/** A job can run more than once, so `run` must be idempotent. */
export function defineJob<Payload>(
  jobType: JobType<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
): Job {
  return {
    name: jobType.name,
    run: (context, payload) => run(context, jobType.payloadSchema.parse(payload)),
  };
}
