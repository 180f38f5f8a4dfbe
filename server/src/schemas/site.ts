import { z } from 'zod';

import { idSchema, itemVersionSchema, roomParamsSchema } from './common.js';
import { coordinatesShape } from './coordinates.js';
import { encryptedContentSchema } from './encryption.js';
import { fileUrlSchema, mediaFileSchema } from './files.js';
import { INPUT_LIMITS } from './limits.js';
import { createNameSchema } from './text.js';

const planPlacementSchema = z
  .object({
    ...coordinatesShape,
    sizeM: z.number().min(10).max(50_000).describe("The ground length of the image's longer edge."),
    rotationDeg: z.number().min(-180).max(180).describe('Clockwise, around the centre.'),
  })
  .describe("`lat` and `lng` are the image's centre.")
  .meta({ id: 'PlanPlacement' });

const imageUrlSchema = fileUrlSchema.describe("A new upload, or the current plan's image.");

export const sitePlanUpdateSchema = z
  .object({ imageUrl: imageUrlSchema, placement: planPlacementSchema })
  .meta({ id: 'SitePlanUpdate' });

export const encryptedSitePlanUpdateSchema = z
  .object({ imageUrl: imageUrlSchema, ...encryptedContentSchema.shape })
  .meta({ id: 'EncryptedSitePlanUpdate' });

export const newSitePointSchema = z
  .object({ ...coordinatesShape, label: createNameSchema(INPUT_LIMITS.pinLabelMaxLength) })
  .meta({ id: 'NewSitePoint' });

const sitePlanSchema = z
  .object({ id: idSchema, image: mediaFileSchema, placement: planPlacementSchema })
  .meta({ id: 'SitePlan' });

const encryptedSitePlanSchema = z
  .object({ id: idSchema, image: mediaFileSchema, envelope: z.string() })
  .meta({ id: 'EncryptedSitePlan' });

const sitePointSchema = z
  .object({ id: idSchema, ...coordinatesShape, label: z.string() })
  .meta({ id: 'SitePoint' });

const encryptedSitePointSchema = z
  .object({ id: idSchema, envelope: z.string() })
  .meta({ id: 'EncryptedSitePoint' });

export const siteSchema = z
  .object({
    plan: z.union([sitePlanSchema, encryptedSitePlanSchema]).nullable(),
    points: z.array(z.union([sitePointSchema, encryptedSitePointSchema])),
  })
  .meta({ id: 'Site' });

export const sitePointParamsSchema = roomParamsSchema.extend({ pointId: idSchema });

export const newSitePointQuerySchema = z.object({
  replacedPointId: idSchema.optional().describe('A point to remove in the same transaction.'),
});

export const siteChangedSchema = z.object({
  type: z.literal('site.changed'),
  roomId: idSchema,
  site: siteSchema,
  version: itemVersionSchema,
});

export type Site = z.infer<typeof siteSchema>;
export type NewSitePoint = z.infer<typeof newSitePointSchema>;
export type SitePlanUpdate = z.infer<
  typeof sitePlanUpdateSchema | typeof encryptedSitePlanUpdateSchema
>;
