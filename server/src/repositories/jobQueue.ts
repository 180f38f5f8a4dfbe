import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from '../db/client.js';

/** Declared beside the service that enqueues it. Its handler is in `jobs/`. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  /** A lower number runs first. The default is 0. */
  priority?: number;
}

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Pass a transaction as `db` to enqueue the job only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  jobType: JobType<Payload>,
  payload: Payload,
  { runAt, jobKey }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${jobType.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null},
      job_key => ${jobKey ?? null},
      priority => ${jobType.priority ?? 0},
      max_attempts => ${jobType.maxAttempts}
    )`);
}
