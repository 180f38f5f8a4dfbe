import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { mediaFileSchema } from './files.js';

const quotaSchema = z
  .object({ used: z.int().describe('Can exceed limit, as after a lapsed plan.'), limit: z.int() })
  .meta({ id: 'Quota' });

const largeMessageSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    attachments: z.array(mediaFileSchema),
    sizeBytes: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LargeMessage' });

export const usageSchema = z
  .object({
    storageBytes: quotaSchema,
    ownedRooms: quotaSchema,
    joinedRooms: quotaSchema,
    largestMessages: z
      .array(largeMessageSchema)
      .describe("The user's messages with the largest attachments, also in rooms that they left."),
  })
  .meta({ id: 'Usage' });

export type Quota = z.infer<typeof quotaSchema>;
export type Usage = z.infer<typeof usageSchema>;
