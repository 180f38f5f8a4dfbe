import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

/** A time that a user picked. ISO 8601 allows years that PostgreSQL rejects. */
export const scheduledTimeSchema = timestampSchema.refine(timestamp => {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}, `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);

export const creationSortKeySchema = z.object({ createdAt: scheduledTimeSchema, id: idSchema });

export type CreationSortKey = z.infer<typeof creationSortKeySchema>;
