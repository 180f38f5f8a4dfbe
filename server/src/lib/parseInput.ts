import type { z } from 'zod';

import { ApiError } from '../errors.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Parses client input, or throws `invalid_request` with the path of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'input'}: ${issue.message}`);
  throw new ApiError('invalid_request', descriptions.join('; '));
}
