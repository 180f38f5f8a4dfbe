import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import type { MessageCopy, ReportRow } from '../../db/tables/reports.js';
import { ApiError } from '../../errors.js';
import { findMembership } from '../../repositories/memberships.js';
import { findMessage } from '../../repositories/messages.js';
import { releaseReportFiles } from '../../repositories/reportFiles.js';
import * as reportRepository from '../../repositories/reports.js';
import type { ReportDetails } from '../../repositories/reports.js';
import { ASSISTANT_AUTHOR_ID, type Message } from '../../schemas/messages.js';
import type { NewReport } from '../../schemas/reports.js';
import { getRemovalReason } from '../chat/messageViews.js';
import { requireQuestion } from '../engagement/questions.js';
import { deleteAttachments } from '../files/files.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';

export const COPY_LIFETIME_HOURS = 30 * 24;

type ReportSubject = Pick<ReportRow, 'targetId'> &
  Partial<Pick<ReportRow, 'messageCopy' | 'questionText' | 'copyExpiresAt'>>;

function toMessageCopy(message: MessageRow): MessageCopy {
  return {
    sequence: message.sequence,
    isFromAssistant: message.isFromAssistant,
    clientMessageId: message.clientMessageId,
    replyToId: message.replyToId,
    body: message.body,
    attachments: message.attachments,
    createdAt: message.createdAt.toISOString(),
    editedAt: message.editedAt?.toISOString() ?? null,
  };
}

/** The result has no quote, mentions, pin or reactions. */
export function toReportedMessage({ report, target }: ReportDetails): Message | null {
  if (!report.messageId || !report.messageCopy) {
    return null;
  }
  const { isFromAssistant, ...content } = report.messageCopy;
  return {
    ...content,
    id: report.messageId,
    roomId: report.roomId,
    authorId: isFromAssistant ? ASSISTANT_AUTHOR_ID : report.targetId,
    author: target,
    expiresAt: null,
    quote: null,
    quoteRemovalReason: null,
    mentions: [],
    mentionNames: [],
    assistantState: null,
    pinned: false,
    reactions: [],
  };
}

/** Returns the reported person, and a copy of the reported message or question. */
export async function copyReportSubject(
  db: Database,
  roomId: string,
  { targetId, messageId, questionId }: NewReport,
  now: Date,
): Promise<ReportSubject> {
  if (messageId && questionId) {
    throw new ApiError('invalid_request', 'Expected at most one of messageId and questionId');
  }
  const copyExpiresAt = addHours(now, COPY_LIFETIME_HOURS);
  if (questionId) {
    const question = await requireQuestion(db, { roomId, questionId });
    return { targetId: question.authorId, questionText: question.text, copyExpiresAt };
  }
  if (messageId) {
    const message = await findMessage(db, roomId, messageId);
    if (!message || message.notice) {
      throw new ApiError('not_found', `Room ${roomId} has no message ${messageId}`);
    }
    const messageCopy = getRemovalReason(message, now) ? null : toMessageCopy(message);
    return { targetId: message.authorId, messageCopy, copyExpiresAt };
  }
  if (!targetId) {
    throw new ApiError('invalid_request', 'Expected targetId, messageId or questionId');
  }
  if (!(await findMembership(db, roomId, targetId))) {
    throw new ApiError('member_not_found', `User ${targetId} was never in room ${roomId}`);
  }
  return { targetId };
}

/** Also deletes the files that only this report kept. The caller holds the room's lock. */
export async function eraseReportCopy(
  transaction: Database,
  reportId: string,
  now: Date,
): Promise<void> {
  await reportRepository.clearCopy(transaction, reportId);
  await deleteAttachments(transaction, await releaseReportFiles(transaction, reportId, now), now);
}

export async function eraseExpiredReportCopies(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  for (const { id, roomId } of await reportRepository.listExpiredCopies(context.db, now)) {
    await runRoomTransaction(context, roomId, transaction => eraseReportCopy(transaction, id, now));
  }
}
