import type { z } from 'zod';

import { clientEventSchema } from '../../src/schemas/events.js';
import { findOperation } from '../requests/sendRequest.js';

/** Returns the schema of each path parameter and field of an operation or client event. */
export function getInputSchemas(name: string): Record<string, z.ZodType> {
  const operation = findOperation(name);
  if (operation) {
    const { params, query, body } = operation;
    return { ...params?.shape, ...query?.shape, ...(body as z.ZodObject | undefined)?.shape };
  }
  const event = clientEventSchema.options.find(({ shape }) => shape.type.value === name);
  return { ...event?.shape };
}
