import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from '../errors.js';
import { reportError } from '../lib/reportError.js';
import { MAX_PAYLOAD_BYTES } from '../schemas/limits.js';

/** Express and its middleware report client errors as an `Error` with a `status` property. */
function translateClientError(error: unknown): unknown {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  switch (status) {
    case 400:
    case 412:
    case 415:
      return new ApiError(
        'invalid_request',
        'The request has a malformed URL, header or JSON body',
      );
    case 404:
      return new ApiError('not_found', 'The file does not exist');
    case 413:
      return new ApiError('payload_too_large', `The body exceeds ${MAX_PAYLOAD_BYTES} bytes`);
    case 416:
      return new ApiError('invalid_range', 'The Range header is outside the file');
    default:
      return error;
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = reportError(logger, translateClientError(error));
    response.removeHeader('Content-Disposition');
    response.status(apiError.httpStatus).type('json').json({ error: apiError });
  };
}
