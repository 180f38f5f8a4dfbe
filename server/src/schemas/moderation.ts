import { z } from 'zod';

import { moderationAction } from '../db/tables/moderation.js';
import { idSchema, timestampSchema } from './common.js';
import { roleSchema } from './members.js';
import { createPageSchema } from './pagination.js';
import { profileSchema } from './users.js';

const loggedActionSchema = z.enum(moderationAction.enumValues).meta({ id: 'LoggedAction' });

const moderationActionSchema = loggedActionSchema
  .exclude(['raise_emergency', 'clear_emergency'])
  .meta({ id: 'ModerationAction' });

/** The host role moves only with ownership, and only `hand.invite` makes a guest. */
const assignableRoleSchema = roleSchema.exclude(['host', 'guest']).meta({ id: 'AssignableRole' });

export const moderationRequestSchema = z
  .object({
    action: moderationActionSchema,
    targetId: idSchema,
    role: assignableRoleSchema.optional(),
  })
  .refine(({ action, role }) => action !== 'role' || role !== undefined, {
    path: ['role'],
    message: 'Required when action is "role"',
  })
  .meta({ id: 'ModerationRequest' });

const moderationLogEntrySchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    actorId: idSchema.nullable().describe('null after the account was deleted.'),
    action: loggedActionSchema,
    targetId: idSchema.nullable().describe('null after the account was deleted.'),
    role: roleSchema.nullable(),
    at: timestampSchema,
    actor: profileSchema.nullable(),
    target: profileSchema.nullable(),
  })
  .meta({ id: 'ModerationLogEntry' });

export const moderationLogPageSchema = createPageSchema(
  'ModerationLogPage',
  moderationLogEntrySchema,
);

export const admissionResultSchema = z
  .object({
    admittedCount: z.int(),
    waitingCount: z.int().describe('People who still wait because the room is full.'),
  })
  .meta({ id: 'AdmissionResult' });

export type ModerationAction = z.infer<typeof moderationActionSchema>;
export type ModerationRequest = z.infer<typeof moderationRequestSchema>;
export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
export type AdmissionResult = z.infer<typeof admissionResultSchema>;
