import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { listModeratorIds } from '../../repositories/memberships.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import { insertReportFiles } from '../../repositories/reportFiles.js';
import * as reportRepository from '../../repositories/reports.js';
import type { ReportDetails } from '../../repositories/reports.js';
import { findRoom } from '../../repositories/rooms.js';
import { creationKeySchema, getCreationKey } from '../../schemas/creationKey.js';
import { getFileId } from '../../schemas/files.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import type { NewReport, Report } from '../../schemas/reports.js';
import { requirePermission } from '../access/permissions.js';
import { toMembership } from '../rooms/members.js';
import { queueRoomTransaction, runRoomTransaction } from '../rooms/roomTransactions.js';
import { copyReportSubject, eraseReportCopy, toReportedMessage } from './reportCopies.js';
import { formatMessageText, mailReportJob } from './reportMail.js';

const REPORT_RATE_LIMIT = { name: 'reports', maxCount: 20, windowSec: 600, isShared: true };

function toReport(details: ReportDetails): Report {
  const { report, reporter, target, targetMembership } = details;
  return {
    id: report.id,
    reporter,
    target: target && targetMembership && { ...toMembership(targetMembership), user: target },
    messageId: report.messageId,
    message: toReportedMessage(details),
    messageText: formatMessageText(details),
    questionId: report.questionId,
    questionText: report.questionText,
    reason: report.reason,
    details: report.details,
    createdAt: report.createdAt.toISOString(),
  };
}

async function publishReportChange({ db, hub }: ServerContext, roomId: string): Promise<void> {
  hub.sendToUsers(await listModeratorIds(db, roomId), { type: 'reports.changed', roomId });
}

/** Only the operator gets it, because it is about the hosts. */
async function reportRoom(
  { db, clock, rateLimiter }: ServerContext,
  reporterId: string,
  roomId: string,
  { reason, details = '' }: NewReport,
): Promise<void> {
  const room = await findRoom(db, roomId);
  if (!room || room.hidden) {
    throw new ApiError('room_not_found', `No public room has id ${roomId}`);
  }
  await rateLimiter.consume(REPORT_RATE_LIMIT, reporterId);
  await db.transaction(async transaction => {
    const { id: reportId } = await reportRepository.insertReport(transaction, {
      roomId,
      roomName: room.name,
      reporterId,
      targetId: room.ownerId,
      reason,
      details,
      createdAt: clock.now(),
    });
    await enqueueJob(transaction, mailReportJob, { reportId });
  });
}

async function reportContent(
  context: ServerContext,
  reporterId: string,
  roomId: string,
  newReport: NewReport,
): Promise<void> {
  const { room } = await requirePermission(context.db, reporterId, roomId, 'view');
  await context.rateLimiter.consume(REPORT_RATE_LIMIT, reporterId);
  const createdAt = context.clock.now();
  // The room's lock keeps a deletion from erasing the files before the report holds them.
  await queueRoomTransaction(context, roomId, async transaction => {
    const subject = await copyReportSubject(transaction, roomId, newReport, createdAt);
    const { id: reportId } = await reportRepository.insertReport(transaction, {
      ...newReport,
      ...subject,
      isCopyEncrypted: room.encrypted,
      roomId,
      reporterId,
      details: newReport.details ?? '',
      createdAt,
    });
    const fileIds = subject.messageCopy?.attachments.map(({ url }) => getFileId(url)) ?? [];
    await insertReportFiles(transaction, reportId, fileIds);
    await enqueueJob(transaction, mailReportJob, { reportId });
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

export function createReport(
  context: ServerContext,
  reporterId: string,
  roomId: string,
  newReport: NewReport,
): Promise<void> {
  const { targetId, messageId, questionId } = newReport;
  return targetId || messageId || questionId
    ? reportContent(context, reporterId, roomId, newReport)
    : reportRoom(context, reporterId, roomId, newReport);
}

export async function listReports(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  await requirePermission(db, viewerId, roomId, 'moderate');
  const rows = await reportRepository.listOpenReports(db, {
    roomId,
    viewerId,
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
  if ((await reportRepository.findReport(context.db, reportId))?.report.roomId !== roomId) {
    throw new ApiError('not_found', `Room ${roomId} has no report ${reportId}`);
  }
  await runRoomTransaction(context, roomId, async transaction => {
    if (await reportRepository.resolveReport(transaction, roomId, userId, reportId, now)) {
      await eraseReportCopy(transaction, reportId, now);
    }
  });
  await publishReportChange(context, roomId);
}

export async function resolveReportAsOperator(
  context: ServerContext,
  reportId: string,
): Promise<void> {
  const report = (await reportRepository.findReport(context.db, reportId))?.report;
  if (!report) {
    throw new ApiError('not_found', `No report has id ${reportId}`);
  }
  const now = context.clock.now();
  await runRoomTransaction(context, report.roomId, async transaction => {
    await reportRepository.markResolved(transaction, reportId, now);
    await eraseReportCopy(transaction, reportId, now);
  });
  await publishReportChange(context, report.roomId);
}
