import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type Logger, pino, stdSerializers } from 'pino';

/** Query parameters and PostgreSQL's `detail` hold user content, so neither is logged. */
function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: error.cause && serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    return { code: error.code, message: error.message, stack: error.stack };
  }
  return stdSerializers.err(error);
}

export function createLogger(level: string, destination?: NodeJS.WritableStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
