import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { hasVisibleCharacter } from '../lib/textMatching.js';

/** Bounds text that stacks combining marks, which would otherwise count as one character. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function normalizeText(text: string): string {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
}

function limitLength(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  const rule = `${minLength} to ${maxLength} characters`;
  return schema
    .refine(text => {
      const length = countGraphemes(text);
      const maxCodeUnitCount = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
      return length >= minLength && length <= maxLength && text.length <= maxCodeUnitCount;
    }, `Expected ${rule}`)
    .describe(`${rule} (grapheme clusters).`);
}

/** Trimmed text without control characters, measured as the user counts it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(normalizeText), minLength, maxLength);
}

/** Like `createTextSchema`, with each run of whitespace collapsed to one space. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  const schema = z.string().overwrite(text => normalizeText(text).replace(/\s+/g, ' '));
  return limitLength(schema, minLength, maxLength);
}

/** A line that identifies something to other people: a name, title, label, question or option. */
export function createNameSchema(maxLength: number): z.ZodString {
  return createLineSchema(1, maxLength).refine(hasVisibleCharacter, 'Expected a visible character');
}
