import { pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';

/** The job worker pools of all running server instances. `id` is the `locked_by` of their jobs. */
export const workerPools = pgTable('worker_pools', {
  id: text().primaryKey(),
  heartbeatAt: timestamptz().notNull().defaultNow(),
});
