import type { OperatorLogRow } from '../db/tables/operatorLog.js';
import type { RoomRow } from '../db/tables/rooms.js';
import type { UserRow } from '../db/tables/users.js';
import { formatEmail } from '../lib/emailAddress.js';
import type { OperatorLogDetails } from '../repositories/operatorLog.js';
import type { ReportDetails } from '../repositories/reports.js';
import { getFileId } from '../schemas/files.js';
import {
  describeRoom,
  describeSubject,
  describeUser,
  formatMessageText,
} from '../services/moderation/reportMail.js';
import { formatRecord, formatTime } from './terminalText.js';

export function formatReport(details: ReportDetails): string {
  const { report, reporter } = details;
  const attachments = report.isCopyEncrypted ? [] : report.messageCopy?.attachments;
  return formatRecord({
    Report: report.id,
    Time: formatTime(report.createdAt),
    Resolved: report.resolvedAt && formatTime(report.resolvedAt),
    Reason: report.reason,
    Room: describeRoom(details),
    Reported: describeSubject(details),
    Reporter: describeUser(reporter),
    Details: report.details,
    Message: report.messageId && (formatMessageText(details) ?? '(encrypted or erased)'),
    Files: attachments?.map(file => `files/${getFileId(file.url)}`).join(' '),
    Question: report.questionId && (report.questionText ?? '(erased)'),
  });
}

export function formatAccount(user: UserRow): string {
  return formatRecord({
    Account: user.id,
    Email: formatEmail(user.email),
    Name: user.displayName,
    Created: formatTime(user.createdAt),
    Status: user.suspendedAt ? `suspended since ${formatTime(user.suspendedAt)}` : 'active',
    Plan: user.tier,
    Granted: user.grantExpiresAt && `${user.grantedTier} until ${formatTime(user.grantExpiresAt)}`,
  });
}

function describeVisibility(room: RoomRow): string {
  if (room.isHiddenByOperator) {
    return 'hidden by the operator';
  }
  return room.hidden ? 'hidden' : 'in Discover';
}

export function formatRoom(room: RoomRow, memberCount: number): string {
  return formatRecord({
    Room: room.id,
    Name: room.name,
    Owner: room.ownerId,
    Members: String(memberCount),
    Visibility: describeVisibility(room),
  });
}

function describeResult({ finishedAt, errorMessage }: OperatorLogRow): string {
  if (errorMessage) {
    return `failed: ${errorMessage}`;
  }
  return finishedAt ? 'done' : 'pending';
}

export function formatLogEntry({ entry, email }: OperatorLogDetails): string {
  const { command } = entry;
  return formatRecord({
    Command: command.name,
    Account: email && `${formatEmail(email)} (${entry.userId})`,
    Room: 'roomId' in command ? `${command.roomName} (${command.roomId})` : null,
    Report: 'reportId' in command ? command.reportId : null,
    Plan:
      'tier' in command ? `${command.tier} until ${formatTime(new Date(command.expiresAt))}` : null,
    Note: entry.note,
    Operator: entry.operatorName,
    Time: formatTime(entry.createdAt),
    Result: describeResult(entry),
  });
}
