import { z } from 'zod';

import { parseJson } from '../../lib/parseJson.js';
import type { CompletionRequest, LanguageModel } from './ai.js';
import { AiTokenLimitError } from './aiErrors.js';

/** A model whose server ignores `response_format` often wraps its JSON in Markdown. */
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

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

/** Processes `chunks` in order. One that exceeds the model's token limit is processed in halves. */
export async function processChunks<Item>(
  chunks: Item[][],
  processChunk: (items: Item[]) => Promise<void>,
): Promise<void> {
  for (const items of chunks) {
    try {
      await processChunk(items);
    } catch (error) {
      if (!(error instanceof AiTokenLimitError) || items.length < 2) {
        throw error;
      }
      const middleIndex = Math.ceil(items.length / 2);
      await processChunks([items.slice(0, middleIndex), items.slice(middleIndex)], processChunk);
    }
  }
}

export async function completeJson<Schema extends z.ZodType>(
  languageModel: LanguageModel,
  { name, schema, ...request }: CompletionRequest & { name: string; schema: Schema },
): Promise<z.output<Schema>> {
  const jsonSchema = { name, schema: z.toJSONSchema(schema) };
  const text = await languageModel.completeText({ ...request, jsonSchema });
  return parseJson(schema, text.replace(CODE_FENCE_PATTERN, ''));
}
