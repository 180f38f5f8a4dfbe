import { z } from 'zod';

import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { INPUT_LIMITS } from './limits.js';
import { locationModeSchema } from './members.js';
import { createLineSchema } from './text.js';

const coordinatesShape = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

const positionShape = { ...coordinatesShape, accuracyM: z.number().min(0).max(1_000_000) };

const locationSchema = z
  .object({
    roomId: idSchema,
    userId: idSchema,
    ...positionShape,
    mode: locationModeSchema,
    updatedAt: timestampSchema.describe('When the phone measured the position.'),
  })
  .meta({ id: 'MemberLocation' });

export const meetPinSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    creatorId: idSchema,
    ...coordinatesShape,
    label: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'MeetPin' });

export const newMeetPinSchema = z
  .object({ ...coordinatesShape, label: createLineSchema(1, INPUT_LIMITS.pinLabelMaxLength) })
  .meta({ id: 'NewMeetPin' });

export const meetPinParamsSchema = roomParamsSchema.extend({ pinId: idSchema });

export const roomMapSchema = z
  .object({ locations: z.array(locationSchema), pins: z.array(meetPinSchema) })
  .meta({ id: 'RoomMap' });

export const locationModeUpdateSchema = z
  .object({ mode: locationModeSchema })
  .meta({ id: 'LocationModeUpdate' });

const locationUpdateSchema = z
  .object({
    type: z.literal('location.update'),
    roomId: idSchema,
    ...positionShape,
    measuredAt: timestampSchema.optional().describe('In server time. Defaults to now.'),
  })
  .describe('Ignored while sharing is off, within 15 s of the last update, or if older than it.');

export const mapClientEvents = [locationUpdateSchema] as const;

export const mapServerEvents = [
  z.object({ type: z.literal('location.updated'), roomId: idSchema, location: locationSchema }),
  z.object({ type: z.literal('location.removed'), roomId: idSchema, userId: idSchema }),
  z
    .object({ type: z.literal('pin.created'), roomId: idSchema, pin: meetPinSchema })
    .describe("Replaces the creator's earlier pin."),
  z.object({ type: z.literal('pin.removed'), roomId: idSchema, pinId: idSchema }),
] as const;

export type MemberLocation = z.infer<typeof locationSchema>;
export type LocationMode = z.infer<typeof locationModeSchema>;
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;
export type MeetPin = z.infer<typeof meetPinSchema>;
export type NewMeetPin = z.infer<typeof newMeetPinSchema>;
