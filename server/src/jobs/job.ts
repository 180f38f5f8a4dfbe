import type { ServerContext } from '../context.js';
import type { JobType } from '../repositories/jobQueue.js';

export interface Job {
  name: string;
  /** A cron expression, for a job that runs on a schedule. */
  schedule?: string;
  /** Slow jobs have workers of their own, so that they delay no others. */
  workerPool?: 'recordings' | 'assistant' | 'turnTranscripts';
  /** `signal` aborts when the server stops. A job that then throws runs again later. */
  run(context: ServerContext, payload: unknown, signal?: AbortSignal): Promise<void>;
}

/** A job can run more than once, so `run` must be idempotent. */
export function defineJob<Payload>(
  jobType: JobType<Payload>,
  run: (context: ServerContext, payload: Payload, signal?: AbortSignal) => Promise<void>,
): Job {
  return {
    name: jobType.name,
    run: (context, payload, signal) => run(context, jobType.payloadSchema.parse(payload), signal),
  };
}
