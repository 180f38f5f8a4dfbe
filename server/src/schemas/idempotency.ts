import { z } from 'zod';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[!-~]{1,128}$/, 'Expected 1 to 128 visible ASCII characters')
    .optional()
    .describe('A random value. For 24 hours, a repeat returns the first successful response.'),
});
