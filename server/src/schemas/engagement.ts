import { timestampSchema } from './common.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

/** A time that a user picked. */
export const scheduledTimeSchema = timestampSchema.refine(timestamp => {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}, `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);
