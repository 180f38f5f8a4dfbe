import type { Logger } from 'pino';

import { isConnectionError } from '../db/connectionErrors.js';
import { ApiError } from '../errors.js';

/** Returns the error that the client may see, and logs an unexpected one. */
export function reportError(logger: Logger, error: unknown): ApiError {
  if (error instanceof ApiError) {
    if (error.httpStatus >= 500 && error.cause) {
      logger.error({ err: error.cause }, error.message);
    }
    return error;
  }
  if (isConnectionError(error)) {
    logger.warn({ err: error }, 'The database is unavailable');
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  logger.error({ err: error }, 'Internal server error');
  return new ApiError('internal', 'Internal server error');
}
