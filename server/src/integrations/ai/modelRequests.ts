import { z } from 'zod';

import { parseJson } from '../../lib/parseJson.js';
import type { CompletionRequest, LanguageModel } from './ai.js';

/**
 * Groups consecutive items so that the text of each group has at most `maxBytes`, unless one item
 * alone has more. A token is about 3 bytes of UTF-8 in any script.
 */
export function splitIntoChunks<Item>(
  items: Item[],
  maxBytes: number,
  getText: (item: Item) => string,
): Item[][] {
  const chunks: Item[][] = [];
  let chunkBytes = Infinity;
  for (const item of items) {
    const itemBytes = Buffer.byteLength(getText(item));
    if (chunkBytes + itemBytes > maxBytes) {
      chunks.push([]);
      chunkBytes = 0;
    }
    chunks.at(-1)?.push(item);
    chunkBytes += itemBytes;
  }
  return chunks;
}

export async function completeJson<Schema extends z.ZodType>(
  languageModel: LanguageModel,
  { name, schema, ...request }: CompletionRequest & { name: string; schema: Schema },
): Promise<z.output<Schema>> {
  const jsonSchema = { name, schema: z.toJSONSchema(schema) };
  return parseJson(schema, await languageModel.completeText({ ...request, jsonSchema }));
}
