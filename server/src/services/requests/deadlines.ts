import { addSeconds } from 'date-fns/addSeconds';

import { ApiError } from '../../errors.js';

/** Reads a deadline that a request gives as `durationSec`, or as a timestamp in `fieldName`. */
export function resolveDeadline<FieldName extends string>(
  input: Partial<Record<NoInfer<FieldName>, string | null>> & { durationSec?: number },
  fieldName: FieldName,
  now: Date,
): Date | null {
  if (input.durationSec) {
    return addSeconds(now, input.durationSec);
  }
  const timestamp = input[fieldName];
  const deadline = timestamp ? new Date(timestamp) : null;
  if (deadline && deadline <= now) {
    throw new ApiError('invalid_request', `${fieldName}: Expected a time in the future`);
  }
  return deadline;
}
