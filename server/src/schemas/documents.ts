import { z } from 'zod';

import { inkColor } from '../db/tables/documents.js';
import { idSchema } from './common.js';
import { encryptedContentSchema } from './encryption.js';
import { fileUrlSchema, mediaFileSchema } from './files.js';
import { INPUT_LIMITS } from './limits.js';

const MAX_SEGMENT_POINT_COUNT = 500;

const inkColorSchema = z.enum(inkColor.enumValues).meta({ id: 'InkColor' });

const pagePointSchema = z
  .object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) })
  .describe("Fractions of the page's width and height, from its top left corner.")
  .meta({ id: 'PagePoint' });

const inkStrokeSchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    color: inkColorSchema,
    points: z.array(pagePointSchema),
  })
  .meta({ id: 'InkStroke' });

const inkSegmentSchema = z
  .object({
    strokeId: idSchema.describe('Chosen by the client.'),
    color: inkColorSchema,
    offset: z.int32().min(0).describe('The number of earlier points in the stroke.'),
    points: z.array(pagePointSchema).min(1).max(MAX_SEGMENT_POINT_COUNT),
  })
  .meta({ id: 'InkSegment' });

const stageDocumentSchema = z
  .object({
    id: idSchema,
    file: mediaFileSchema,
    envelope: z.string().nullable().describe('Describes `file` in an encrypted room.'),
    pageCount: z.int(),
    pageIndex: z.int(),
    strokes: z.array(inkStrokeSchema).describe('The ink of the current page, oldest first.'),
  })
  .meta({ id: 'StageDocument' });

const pageAddressSchema = z.object({
  roomId: idSchema,
  documentId: idSchema,
  pageIndex: z.int32().min(0),
});
const pageAddress = pageAddressSchema.shape;

const pointerEventSchema = z.object({
  type: z.literal('doc.pointer'),
  ...pageAddress,
  point: pagePointSchema.nullable().describe('null when the presenter lifts the finger.'),
});

export const documentClientEvents = [
  z.object({ type: z.literal('doc.sync'), roomId: idSchema }).describe('Asks for doc.state.'),
  z
    .object({
      type: z.literal('doc.open'),
      roomId: idSchema,
      fileUrl: fileUrlSchema,
      ...encryptedContentSchema.partial().shape,
      pageCount: z.int().min(1).max(INPUT_LIMITS.documentMaxPageCount),
    })
    .describe('Deletes the previous document with its ink.'),
  z.object({ type: z.literal('doc.close'), roomId: idSchema, documentId: idSchema }),
  z.object({ type: z.literal('doc.page'), ...pageAddress }),
  z.object({ type: z.literal('doc.ink'), ...pageAddress, segment: inkSegmentSchema }),
  z
    .object({ type: z.literal('doc.undo'), ...pageAddress })
    .describe("Erases the sender's newest stroke on the page."),
  z.object({ type: z.literal('doc.clear'), ...pageAddress }),
  pointerEventSchema,
] as const;

export const documentServerEvents = [
  z.object({
    type: z.literal('doc.state'),
    roomId: idSchema,
    document: stageDocumentSchema.nullable(),
  }),
  z.object({
    type: z.literal('doc.ink'),
    ...pageAddress,
    authorId: idSchema,
    segment: inkSegmentSchema,
  }),
  z.object({ type: z.literal('doc.erased'), roomId: idSchema, strokeIds: z.array(idSchema) }),
  pointerEventSchema.extend({ authorId: idSchema }).describe('Coalesced per room.'),
] as const;

export type InkSegment = z.infer<typeof inkSegmentSchema>;
export type InkStroke = z.infer<typeof inkStrokeSchema>;
export type PageAddress = z.infer<typeof pageAddressSchema>;
