import { z } from 'zod';

import { locationMode, membershipStatus, role } from '../db/tables/rooms.js';
import { idSchema, timestampSchema } from './common.js';
import { INPUT_LIMITS } from './limits.js';
import { createPageSchema, pageQuerySchema } from './pagination.js';
import { createLineSchema } from './text.js';
import { profileSchema } from './users.js';

export const roleSchema = z.enum(role.enumValues).meta({ id: 'Role' });
const membershipStatusSchema = z.enum(membershipStatus.enumValues).meta({ id: 'MembershipStatus' });
export const locationModeSchema = z.enum(locationMode.enumValues).meta({ id: 'LocationMode' });

export const membershipSchema = z
  .object({
    roomId: idSchema,
    userId: idSchema,
    role: roleSchema,
    status: membershipStatusSchema,
    mutedByHost: z.boolean(),
    locationMode: locationModeSchema,
    locationExpiresAt: timestampSchema
      .nullable()
      .describe('When `locationMode` returns to off, if it has an end.'),
    lastReadMessageId: idSchema.nullable(),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Membership' });

export const memberSchema = z
  .object({ ...membershipSchema.shape, user: profileSchema })
  .meta({ id: 'Member' });

export const memberPageSchema = createPageSchema('MemberPage', memberSchema);

export const memberSortKeySchema = membershipSchema.pick({
  role: true,
  joinedAt: true,
  userId: true,
});

export const nameQuerySchema = pageQuerySchema.extend({
  query: createLineSchema(0, 200).optional().describe('Words of the name, in any case and order.'),
});

export const memberQuerySchema = nameQuerySchema.extend({
  status: membershipStatusSchema.exclude(['removed']).default('active'),
});

/** Normalized like the stored password. A short one is not invalid, only wrong. */
export const joinRequestSchema = z
  .object({ password: createLineSchema(0, INPUT_LIMITS.passwordMaxLength).optional() })
  .meta({ id: 'JoinRequest' });

export const ownershipTransferSchema = z
  .object({ targetId: idSchema })
  .meta({ id: 'OwnershipTransfer' });

export const memberServerEvents = [
  z
    .object({
      type: z.literal('membership.updated'),
      roomId: idSchema,
      membership: membershipSchema,
    })
    .describe("The receiver's own membership changed."),
  z
    .object({ type: z.literal('members.changed'), roomId: idSchema, memberCount: z.int() })
    .describe('The member list changed. Coalesced per room.'),
] as const;

export type Role = z.infer<typeof roleSchema>;
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Member = z.infer<typeof memberSchema>;
export type NameQuery = z.infer<typeof nameQuerySchema>;
export type MemberQuery = z.infer<typeof memberQuerySchema>;
export type MemberSortKey = z.infer<typeof memberSortKeySchema>;
