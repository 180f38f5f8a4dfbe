import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import { findReport, type ReportDetails } from '../../repositories/reports.js';
import { getFileId } from '../../schemas/files.js';
import type { Profile } from '../../schemas/users.js';
import { getThumbnailKey } from '../files/files.js';

export const mailReportJob = {
  name: 'mailReport',
  payloadSchema: z.object({ reportId: z.uuid() }),
  maxAttempts: 12,
};

/** Returns the body and the file names, or null if the copy is encrypted or gone. */
export function formatMessageText({ report }: ReportDetails): string | null {
  const { messageCopy, isCopyEncrypted } = report;
  return messageCopy && !isCopyEncrypted
    ? [messageCopy.body, ...messageCopy.attachments.map(file => file.name)].join('\n').trim()
    : null;
}

export function describeUser(user: Profile | null): string {
  return user ? `${user.displayName} (${user.id})` : 'no account';
}

export function describeRoom({ report, room }: ReportDetails): string {
  const name = room ? room.name || 'Direct talk' : 'Deleted room';
  return `${name} (${report.roomId})`;
}

export function describeSubject({ report, target }: ReportDetails): string {
  return report.roomName
    ? `the room "${report.roomName}", owned by ${describeUser(target)}`
    : describeUser(target);
}

export async function mailReport(
  { db, config, mailer, storage }: ServerContext,
  reportId: string,
): Promise<void> {
  const details = await findReport(db, reportId);
  if (!details || !config.OPERATOR_EMAIL) {
    return;
  }
  const { report, reporter } = details;
  const lines = [
    `Report: ${reportId}`,
    `Room: ${describeRoom(details)}`,
    `Reported: ${describeSubject(details)}`,
    `Reporter: ${describeUser(reporter)}`,
    `Time: ${report.createdAt.toISOString()}`,
    report.details && `\nDetails:\n${report.details}`,
    report.messageId &&
      `\nMessage ${report.messageId}:\n${formatMessageText(details) ?? '(encrypted or deleted)'}`,
    report.questionId && `\nQuestion ${report.questionId}:\n${report.questionText ?? '(deleted)'}`,
  ];
  const photos = report.messageCopy?.attachments.filter(file => file.thumbnailUrl) ?? [];
  await mailer.sendMail({
    to: config.OPERATOR_EMAIL,
    subject: `Squelch report: ${report.reason}`,
    text: lines.filter(Boolean).join('\n'),
    // Thumbnails, because the photos themselves can exceed a mail server's size limit.
    attachments: photos.map(({ url }, index) => ({
      filename: `photo-${index + 1}.webp`,
      path: storage.getPath(getThumbnailKey(getFileId(url))),
    })),
  });
}
