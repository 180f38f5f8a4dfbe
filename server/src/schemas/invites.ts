import { z } from 'zod';

import { foldText } from '../lib/textMatching.js';
import { durationSecSchema, idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { INPUT_LIMITS } from './limits.js';
import { nameQuerySchema } from './members.js';
import { createPageSchema } from './pagination.js';
import { roomPreviewSchema } from './rooms.js';
import { profileSchema } from './users.js';

const MAX_INVITE_USES = 100_000;

export const inviteParamsSchema = z.object({
  code: z
    .string()
    .overwrite(code =>
      foldText(code)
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
  .object({
    ...inviteSchema.shape,
    creator: profileSchema.nullable(),
    invitee: profileSchema.nullable(),
  })
  .meta({ id: 'ListedInvite' });

export const invitePageSchema = createPageSchema('InvitePage', listedInviteSchema);

export const contactQuerySchema = nameQuerySchema.extend({
  sourceRoomId: idSchema.optional().describe("Restricts the list to one of the user's rooms."),
});

const contactSchema = z
  .object({
    ...profileSchema.shape,
    isInvited: z.boolean().describe('An invite from the user awaits their answer.'),
  })
  .meta({ id: 'Contact' });

export const contactPageSchema = createPageSchema('ContactPage', contactSchema);

export const inviteesSchema = z
  .object({ userIds: z.array(idSchema).min(1).max(INPUT_LIMITS.inviteeMaxCount) })
  .meta({ id: 'Invitees' });

export const receivedInviteSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    inviter: profileSchema,
    room: roomPreviewSchema,
    isDirect: z.boolean().describe('The inviter asks for direct talk.'),
  })
  .meta({ id: 'ReceivedInvite' });

export const receivedInvitePageSchema = createPageSchema(
  'ReceivedInvitePage',
  receivedInviteSchema,
);

export const inviteServerEvents = [
  z.object({ type: z.literal('invites.changed') }).describe("The receiver's invites changed."),
] as const;

export type Contact = z.infer<typeof contactSchema>;
export type ContactQuery = z.infer<typeof contactQuerySchema>;
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type NewInvite = z.infer<typeof newInviteSchema>;
export type ListedInvite = z.infer<typeof listedInviteSchema>;
