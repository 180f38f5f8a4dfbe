import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The SQLSTATE classes of connection failures, exhausted resources and shutdowns. */
const UNAVAILABLE_CODE_PATTERN = /^(080|53|57P)/;

/** Wraps a failure of the pool outside a Drizzle query. */
export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('The database connection failed', { cause });
    this.name = 'DatabaseConnectionError';
  }
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseConnectionError;
  }
  // `pg` reports a refused, closed or timed-out socket as an error with no SQLSTATE.
  return error.cause instanceof pg.DatabaseError
    ? UNAVAILABLE_CODE_PATTERN.test(error.cause.code ?? '')
    : true;
}
