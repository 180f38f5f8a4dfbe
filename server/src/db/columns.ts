import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through `Date` and cursors. */
export function timestamptz() {
  return timestamp({ withTimezone: true, precision: 3 });
}
