import { roomParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { newReportSchema, reportPageSchema, reportParamsSchema } from '../schemas/reports.js';
import { createReport, listReports, resolveReport } from '../services/moderation/reports.js';
import { defineOperation } from './operation.js';

export const reportOperations = [
  defineOperation({
    operationId: 'createReport',
    method: 'post',
    path: '/rooms/{roomId}/reports',
    summary: 'Report a person, a message, a question or a public room',
    tags: ['Reports'],
    params: roomParamsSchema,
    body: newReportSchema,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      createReport(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'listReports',
    method: 'get',
    path: '/rooms/{roomId}/reports',
    summary: 'List the open reports, newest first, except those about the user',
    tags: ['Reports', 'Members'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: reportPageSchema,
    handle: (context, { userId, params, query }) =>
      listReports(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'resolveReport',
    method: 'post',
    path: '/rooms/{roomId}/reports/{reportId}/resolve',
    summary: 'Remove a report from the open reports',
    tags: ['Reports'],
    params: reportParamsSchema,
    handle: (context, { userId, params }) =>
      resolveReport(context, userId, params.roomId, params.reportId),
  }),
];
