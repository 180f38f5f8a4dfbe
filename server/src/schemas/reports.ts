import { z } from 'zod';

import { reportReason } from '../db/tables/reports.js';
import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { INPUT_LIMITS } from './limits.js';
import { memberSchema } from './members.js';
import { messageSchema } from './messages.js';
import { createPageSchema } from './pagination.js';
import { createTextSchema } from './text.js';
import { profileSchema } from './users.js';

const reportReasonSchema = z.enum(reportReason.enumValues).meta({ id: 'ReportReason' });

export const reportParamsSchema = roomParamsSchema.extend({ reportId: idSchema });

export const newReportSchema = z
  .object({
    targetId: idSchema
      .optional()
      .describe('The reported person. Ignored with messageId or questionId.'),
    messageId: idSchema.optional(),
    questionId: idSchema.optional(),
    reason: reportReasonSchema,
    details: createTextSchema(0, INPUT_LIMITS.messageMaxLength).optional(),
  })
  .meta({
    id: 'NewReport',
    description:
      'Without an id, it reports a public room to the operator, and needs no membership.',
  });

const reportSchema = z
  .object({
    id: idSchema,
    reporter: profileSchema.nullable(),
    target: memberSchema.nullable(),
    messageId: idSchema.nullable(),
    message: messageSchema
      .nullable()
      .describe('As it was when reported. null if it was gone by then, and after 30 days.'),
    messageText: z
      .string()
      .nullable()
      .describe('The body and file names of `message`, unless it is encrypted.'),
    questionId: idSchema.nullable(),
    questionText: z.string().nullable().describe('As it was when reported. null after 30 days.'),
    reason: reportReasonSchema,
    details: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });

export const reportPageSchema = createPageSchema('ReportPage', reportSchema);

export const reportServerEvents = [
  z
    .object({ type: z.literal('reports.changed'), roomId: idSchema })
    .describe("Sent to the room's hosts."),
] as const;

export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;
