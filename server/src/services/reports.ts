import { z } from 'zod';

import type { ServerContext } from '../context.js';
import type { Database } from '../db/client.js';
import { ApiError } from '../errors.js';
import { enqueueJob } from '../repositories/jobQueue.js';
import { findMembership, listModeratorIds } from '../repositories/memberships.js';
import { findMessage } from '../repositories/messages.js';
import { enqueueNotification } from '../repositories/notifications.js';
import * as reportRepository from '../repositories/reports.js';
import type { ReportDetails } from '../repositories/reports.js';
import { creationKeySchema, getCreationKey } from '../schemas/creationKey.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../schemas/pagination.js';
import type { NewReport, Report } from '../schemas/reports.js';
import type { Profile } from '../schemas/users.js';
import { toMembership } from './members.js';
import { requirePermission } from './permissions.js';
import { requireQuestion } from './questions.js';

const REPORT_RATE_LIMIT = { name: 'reports', maxCount: 20, windowSec: 600, isShared: true };

export const mailReportJob = {
  name: 'mailReport',
  payloadSchema: z.object({ roomId: z.uuid(), reportId: z.uuid() }),
  maxAttempts: 12,
};

function toReport({
  report,
  room,
  reporter,
  target,
  targetMembership,
  message,
  questionText,
}: ReportDetails): Report {
  const messageLines = message && [message.body, ...message.attachments.map(file => file.name)];
  return {
    id: report.id,
    reporter,
    target: target && targetMembership && { ...toMembership(targetMembership), user: target },
    messageId: report.messageId,
    messageText: messageLines && !room.encrypted ? messageLines.join('\n').trim() : null,
    questionId: report.questionId,
    questionText,
    reason: report.reason,
    details: report.details,
    createdAt: report.createdAt.toISOString(),
  };
}

async function publishReportChange({ db, hub }: ServerContext, roomId: string): Promise<void> {
  hub.sendToUsers(await listModeratorIds(db, roomId), { type: 'reports.changed', roomId });
}

async function getReportedUserId(
  db: Database,
  roomId: string,
  { targetId, messageId, questionId }: NewReport,
): Promise<string | null> {
  if (messageId && questionId) {
    throw new ApiError('invalid_request', 'Expected at most one of messageId and questionId');
  }
  if (questionId) {
    return (await requireQuestion(db, { roomId, questionId })).authorId;
  }
  if (messageId) {
    const message = await findMessage(db, roomId, messageId);
    if (!message) {
      throw new ApiError('not_found', `Room ${roomId} has no message ${messageId}`);
    }
    return message.authorId;
  }
  if (!targetId) {
    throw new ApiError('invalid_request', 'Expected targetId, messageId or questionId');
  }
  if (!(await findMembership(db, roomId, targetId))) {
    throw new ApiError('member_not_found', `User ${targetId} was never in room ${roomId}`);
  }
  return targetId;
}

export async function createReport(
  context: ServerContext,
  reporterId: string,
  roomId: string,
  newReport: NewReport,
): Promise<void> {
  await requirePermission(context.db, reporterId, roomId, 'view');
  await context.rateLimiter.consume(REPORT_RATE_LIMIT, reporterId);
  const targetId = await getReportedUserId(context.db, roomId, newReport);
  const createdAt = context.clock.now();
  await context.db.transaction(async transaction => {
    const { id: reportId } = await reportRepository.insertReport(transaction, {
      ...newReport,
      roomId,
      reporterId,
      targetId,
      details: newReport.details ?? '',
      createdAt,
    });
    await enqueueJob(transaction, mailReportJob, { roomId, reportId });
    await enqueueNotification(transaction, {
      kind: 'report',
      roomId,
      subjectId: reportId,
      authorId: reporterId,
      createdAt,
    });
  });
  await publishReportChange(context, roomId);
}

export async function listReports(
  { db, clock }: ServerContext,
  viewerId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  await requirePermission(db, viewerId, roomId, 'moderate');
  const rows = await reportRepository.listOpenReports(db, {
    roomId,
    viewerId,
    now: clock.now(),
    before: decodeCursor(creationKeySchema, cursor),
    limit: limit + 1,
  });
  return buildPage(rows.map(toReport), limit, getCreationKey);
}

export async function resolveReport(
  context: ServerContext,
  userId: string,
  roomId: string,
  reportId: string,
): Promise<void> {
  await requirePermission(context.db, userId, roomId, 'moderate');
  const now = context.clock.now();
  if (!(await reportRepository.findReport(context.db, roomId, reportId, now))) {
    throw new ApiError('not_found', `Room ${roomId} has no report ${reportId}`);
  }
  await reportRepository.resolveReport(context.db, roomId, userId, reportId, now);
  await publishReportChange(context, roomId);
}

function describeUser(user: Profile | null): string {
  return user ? `${user.displayName} (${user.id})` : 'no account';
}

export async function mailReport(
  { db, clock, config, mailer }: ServerContext,
  roomId: string,
  reportId: string,
): Promise<void> {
  const details = await reportRepository.findReport(db, roomId, reportId, clock.now());
  if (!details || !config.OPERATOR_EMAIL) {
    return;
  }
  const report = toReport(details);
  const lines = [
    `Room: ${details.room.name} (${roomId})`,
    `Reported: ${describeUser(details.target)}`,
    `Reporter: ${describeUser(report.reporter)}`,
    `Time: ${report.createdAt}`,
    report.details && `\nDetails:\n${report.details}`,
    report.messageId &&
      `\nMessage ${report.messageId}:\n${report.messageText ?? '(encrypted or deleted)'}`,
    report.questionId && `\nQuestion ${report.questionId}:\n${report.questionText ?? '(deleted)'}`,
  ];
  await mailer.sendMail({
    to: config.OPERATOR_EMAIL,
    subject: `Squelch report: ${report.reason}`,
    text: lines.filter(Boolean).join('\n'),
  });
}
