import type { z } from 'zod';

/** Unlike the error of `JSON.parse`, the error thrown here quotes no input, so it can be logged. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new Error(`Expected JSON, received ${text.length} characters of other text`);
  }
  return schema.parse(value);
}
