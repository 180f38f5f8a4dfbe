import { z } from 'zod';

import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { positionShape } from './map.js';
import { createPageSchema } from './pagination.js';
import { profileSchema } from './users.js';

export const emergencyPositionSchema = z.object(positionShape).meta({ id: 'EmergencyPosition' });

export const emergencySchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    sender: profileSchema,
    position: z
      .union([emergencyPositionSchema, z.object({ envelope: z.string() })])
      .nullable()
      .describe("null until the sender's phone has measured it. An envelope in an encrypted room."),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Emergency' });

export const emergencyPageSchema = createPageSchema('EmergencyPage', emergencySchema);

export const emergencyParamsSchema = roomParamsSchema.extend({ emergencyId: idSchema });

export const emergencyServerEvents = [
  z
    .object({ type: z.literal('emergency.updated'), roomId: idSchema, emergency: emergencySchema })
    .describe(
      "It was raised or got its position. It replaces the sender's earlier one in the room.",
    ),
  z.object({
    type: z.literal('emergency.cleared'),
    roomId: idSchema,
    emergencyId: idSchema,
    actorId: idSchema,
  }),
] as const;

export type Emergency = z.infer<typeof emergencySchema>;
export type EmergencyParams = z.infer<typeof emergencyParamsSchema>;
export type EmergencyPosition = z.infer<typeof emergencyPositionSchema>;
