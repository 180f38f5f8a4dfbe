import { z } from 'zod';

import { tier } from '../db/tables/users.js';
import { idSchema, timestampSchema } from './common.js';
import { fileUrlSchema } from './files.js';
import { INPUT_LIMITS, inputLimitsSchema } from './limits.js';
import { createNameSchema } from './text.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const tierSchema = z.enum(tier.enumValues).meta({ id: 'Tier' });

export const tierLimitsSchema = z
  .object({
    maxMembers: z.int(),
    maxListeners: z.int().describe('0 when the tier has no podium mode.'),
    maxConferenceParticipants: z.int().describe('0 when the tier has no conference mode.'),
    dailyAirtimeSec: z.int().nullable().describe('null when unlimited.'),
    maxReplayMinutes: z.int(),
    maxStorageBytes: z.int().describe('The total size of the uploads of one account.'),
    recordings: z.boolean(),
    ai: z.boolean(),
  })
  .meta({ id: 'TierLimits' });

/** What other users see of a user. */
export const profileSchema = z
  .object({ id: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Profile' });

const planGrantSchema = z
  .object({ tier: tierSchema, expiresAt: timestampSchema })
  .meta({ id: 'PlanGrant' });

export const userSchema = z
  .object({
    ...profileSchema.shape,
    email: z.string(),
    tier: tierSchema,
    planGrant: planGrantSchema
      .nullable()
      .describe('A plan from the operator. `tier` is the higher of it and the store subscription.'),
    timeZone: z.string(),
    airtimeTodaySec: z.int(),
    airtimeDate: z.iso.date(),
    airtimeResetsAt: timestampSchema,
    pttToken: z.string().nullable(),
    pushToken: z.string().nullable(),
    identityKey: z.string().nullable(),
    aiConsent: z.boolean().nullable().describe('null until the user has answered.'),
    createdAt: timestampSchema,
    limits: tierLimitsSchema,
    inputLimits: inputLimitsSchema,
  })
  .meta({ id: 'User' });

const deviceTokenSchema = z.string().regex(/^[\w-]{1,512}$/);

export const userUpdateSchema = z
  .object({
    displayName: createNameSchema(INPUT_LIMITS.displayNameMaxLength),
    avatarUrl: fileUrlSchema.nullable(),
    timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone'),
    pttToken: deviceTokenSchema.nullable(),
    pushToken: deviceTokenSchema.nullable(),
    aiConsent: z.boolean(),
  })
  .partial()
  .meta({ id: 'UserUpdate' });

export const accountDeletionOptionsSchema = z.object({
  deleteMessages: z.stringbool().default(false).meta({ type: 'boolean' }),
});

export const userServerEvents = [
  z.object({ type: z.literal('user.updated'), user: userSchema }),
  z.object({ type: z.literal('profile.updated'), profile: profileSchema }),
] as const;

export type Tier = z.infer<typeof tierSchema>;
export type TierLimits = z.infer<typeof tierLimitsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type AccountDeletionOptions = z.infer<typeof accountDeletionOptionsSchema>;
export type PlanGrant = z.infer<typeof planGrantSchema>;
