import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';

/** The cursor of a list that is sorted by creation time. */
export const creationKeySchema = z.object({ createdAt: timestampSchema, id: idSchema });

export type CreationKey = z.infer<typeof creationKeySchema>;

export function getCreationKey({ createdAt, id }: CreationKey): CreationKey {
  return { createdAt, id };
}
