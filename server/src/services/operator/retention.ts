import { subDays } from 'date-fns/subDays';

import type { ServerContext } from '../../context.js';
import * as retentionRepository from '../../repositories/retention.js';

/** The privacy page shows these. `turns` must exceed the lifetimes of Replay and of receipts. */
export const RETENTION_DAYS = {
  turns: 7,
  expiredInvites: 30,
  replacedSessions: 30,
  suspendedEmails: 365,
  resolvedReports: 90,
  moderationLog: 365,
  operatorLog: 365,
  failedJobs: 30,
};

export async function pruneRecords({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const getCutoff = (name: keyof typeof RETENTION_DAYS) => subDays(now, RETENTION_DAYS[name]);
  await retentionRepository.deleteTurns(db, getCutoff('turns'));
  await retentionRepository.expireRevokedInvites(db, now);
  await retentionRepository.deleteExpiredInvites(db, getCutoff('expiredInvites'));
  await retentionRepository.deleteReplacedSessions(db, getCutoff('replacedSessions'));
  await retentionRepository.deleteSuspendedEmails(db, getCutoff('suspendedEmails'));
  await retentionRepository.deleteResolvedReports(db, getCutoff('resolvedReports'));
  await retentionRepository.deleteModerationLog(db, getCutoff('moderationLog'));
  await retentionRepository.deleteOperatorLog(db, getCutoff('operatorLog'));
  await retentionRepository.deleteFailedJobs(db, getCutoff('failedJobs'));
}
