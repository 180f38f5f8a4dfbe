import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';

export const inviteParamsSchema = z.object({
  code: z
    .string()
    .overwrite(code =>
      code
        .normalize('NFKC')
        .replace(/[^a-z\d]/gi, '')
        .toUpperCase(),
    )
    .max(64)
    .describe('Case, spaces and hyphens are ignored.'),
});

export const inviteSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    code: z.string(),
    url: z.string(),
    expiresAt: timestampSchema.nullable(),
    maxUses: z.int().nullable(),
    uses: z.int(),
    revoked: z.boolean(),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
