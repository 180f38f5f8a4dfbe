import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

export type RequestErrorCode =
  ErrorCode | 'no_connection' | 'cancelled' | 'malformed_media' | 'approval_required';

/** A failed request or event. A plain copy of it, as Redux stores it, has the same fields. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (isCancel(error)) {
    return new RequestError('cancelled', 'The request was aborted');
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return new RequestError('internal', String(error));
  }
  // A response without an error body comes from a proxy or captive portal, not from the server.
  const detail = error.response?.data?.error;
  return new RequestError(detail?.code ?? 'no_connection', detail?.message ?? error.message);
}

export function getErrorCode(error: unknown): RequestErrorCode | undefined {
  return (error as Partial<RequestError> | null | undefined)?.code;
}
