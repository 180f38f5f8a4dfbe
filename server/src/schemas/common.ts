import { z } from 'zod';

import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '../errors.js';

/** Lower-cased, because ids are also compared as strings and used as map keys. */
export const idSchema = z.uuid().toLowerCase();

/** Bounded and converted to UTC: ISO 8601 allows years, offsets and fractions that PostgreSQL rejects. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(timestamp => new Date(timestamp).toISOString())
  .refine(timestamp => /^[1-9]\d{3}-/.test(timestamp), 'Expected a year from 1000 to 9999');

export const durationSecSchema = z
  .int()
  .min(1)
  .max(365 * 24 * 3600)
  .describe('Sets the deadline from the time of creation, and overrides its timestamp.');

export const itemVersionSchema = z
  .int()
  .describe('The version of every item in the event. Ignore an item that had a higher one.');

export const roomParamsSchema = z.object({ roomId: idSchema });

const errorCodeSchema = z
  .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorDetailSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z
  .object({ error: errorDetailSchema })
  .meta({ id: 'ErrorResponse' });
