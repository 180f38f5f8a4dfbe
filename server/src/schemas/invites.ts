import { z } from 'zod';

import { durationSecSchema, idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { createPageSchema } from './pagination.js';
import { profileSchema } from './users.js';

const MAX_INVITE_USES = 100_000;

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

export const inviteIdParamsSchema = roomParamsSchema.extend({ inviteId: idSchema });

export const newInviteSchema = z
  .object({
    expiresAt: timestampSchema.nullish(),
    durationSec: durationSecSchema.optional(),
    maxUses: z.int().min(1).max(MAX_INVITE_USES).nullish(),
  })
  .meta({ id: 'NewInvite' });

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
    createdAt: timestampSchema,
  })
  .meta({ id: 'Invite' });

const listedInviteSchema = z
  .object({ ...inviteSchema.shape, creator: profileSchema.nullable() })
  .meta({ id: 'ListedInvite' });

export const invitePageSchema = createPageSchema('InvitePage', listedInviteSchema);

export type Invite = z.infer<typeof inviteSchema>;
export type NewInvite = z.infer<typeof newInviteSchema>;
export type ListedInvite = z.infer<typeof listedInviteSchema>;
