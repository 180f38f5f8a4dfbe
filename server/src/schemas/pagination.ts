import { z } from 'zod';

import { ApiError } from '../errors.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageShape<Item extends z.ZodType>(itemSchema: Item) {
  return { items: z.array(itemSchema), nextCursor: z.string().nullable() };
}

export function createPageSchema<Item extends z.ZodType>(id: string, itemSchema: Item) {
  return z.object(createPageShape(itemSchema)).meta({ id });
}

export function decodeCursor<Schema extends z.ZodType>(
  keySchema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (error) {
    throw new ApiError('invalid_request', 'cursor: Expected a nextCursor of this list', {
      cause: error,
    });
  }
}

/** Builds a page from a query that selected `limit + 1` items. */
export function buildPage<Item>(
  candidates: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = candidates.slice(0, limit);
  const lastItem = items.at(-1);
  if (candidates.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
