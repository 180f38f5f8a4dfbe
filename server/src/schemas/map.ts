import { z } from 'zod';

import { idSchema, itemVersionSchema, roomParamsSchema, timestampSchema } from './common.js';
import { coordinatesShape } from './coordinates.js';
import { encryptedContentSchema } from './encryption.js';
import { INPUT_LIMITS } from './limits.js';
import { locationModeSchema } from './members.js';
import { siteChangedSchema, siteSchema } from './site.js';
import { createNameSchema } from './text.js';

export const positionShape = { ...coordinatesShape, accuracyM: z.number().min(0).max(1_000_000) };

const locationSchema = z
  .object({
    roomId: idSchema,
    userId: idSchema,
    ...positionShape,
    mode: locationModeSchema,
    updatedAt: timestampSchema.describe('When the phone measured the position.'),
    expiresAt: timestampSchema
      .nullable()
      .describe('When the sharing ends, and maps remove the position.'),
  })
  .meta({ id: 'MemberLocation' });

const meetPinSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    creatorId: idSchema,
    ...coordinatesShape,
    label: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'MeetPin' });

const encryptedLocationSchema = locationSchema
  .omit({ lat: true, lng: true, accuracyM: true })
  .extend({ envelope: z.string() })
  .meta({ id: 'EncryptedLocation' });

const encryptedMeetPinSchema = meetPinSchema
  .omit({ lat: true, lng: true, label: true })
  .extend({ envelope: z.string() })
  .meta({ id: 'EncryptedMeetPin' });

const storedLocationSchema = z.union([locationSchema, encryptedLocationSchema]);
export const storedMeetPinSchema = z.union([meetPinSchema, encryptedMeetPinSchema]);

export const newMeetPinSchema = z
  .object({ ...coordinatesShape, label: createNameSchema(INPUT_LIMITS.pinLabelMaxLength) })
  .meta({ id: 'NewMeetPin' });

export const meetPinParamsSchema = roomParamsSchema.extend({ pinId: idSchema });

export const roomMapSchema = z
  .object({
    locations: z.array(storedLocationSchema),
    pins: z.array(storedMeetPinSchema),
    site: siteSchema,
  })
  .meta({ id: 'RoomMap' });

export const locationModeUpdateSchema = z
  .object({
    mode: locationModeSchema,
    expiresAt: timestampSchema
      .nullable()
      .optional()
      .describe(
        'When sharing ends: by default, and at the latest, in 8 hours. Null shares until it is turned off.',
      ),
  })
  .meta({ id: 'LocationModeUpdate' });

const locationUpdateSchema = z
  .object({
    type: z.literal('loc.update'),
    roomId: idSchema,
    ...positionShape,
    measuredAt: timestampSchema.optional().describe('In server time. Defaults to now.'),
  })
  .describe('Ignored while sharing is off, within 15 s of the last update, or if older than it.');

const encryptedLocationUpdateSchema = locationUpdateSchema
  .pick({ roomId: true, measuredAt: true })
  .extend({
    type: z.literal('loc.updateEncrypted'),
    ...encryptedContentSchema.shape,
    mode: locationModeSchema.describe(
      "The update is ignored unless this is the sender's current mode.",
    ),
  });

export const mapClientEvents = [locationUpdateSchema, encryptedLocationUpdateSchema] as const;

export const mapServerEvents = [
  z.object({
    type: z.literal('loc.updated'),
    roomId: idSchema,
    location: storedLocationSchema,
    version: itemVersionSchema,
  }),
  z.object({
    type: z.literal('loc.removed'),
    roomId: idSchema,
    userId: idSchema,
    version: itemVersionSchema,
  }),
  z
    .object({ type: z.literal('pin.created'), roomId: idSchema, pin: storedMeetPinSchema })
    .describe("Replaces the creator's earlier pin."),
  z.object({ type: z.literal('pin.removed'), roomId: idSchema, pinId: idSchema }),
  siteChangedSchema,
] as const;

export type MemberLocation = z.infer<typeof storedLocationSchema>;
export type LocationMode = z.infer<typeof locationModeSchema>;
export type LocationModeUpdate = z.infer<typeof locationModeUpdateSchema>;
export type LocationUpdate = z.infer<(typeof mapClientEvents)[number]>;
export type MeetPin = z.infer<typeof storedMeetPinSchema>;
export type NewMeetPin = z.infer<typeof newMeetPinSchema>;
