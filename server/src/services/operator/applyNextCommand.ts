import type { ServerContext } from '../../context.js';
import type { OperatorLogRow } from '../../db/tables/operatorLog.js';
import { ApiError } from '../../errors.js';
import { reportError } from '../../lib/reportError.js';
import { finishEntry, lockOldestPendingEntry } from '../../repositories/operatorLog.js';
import { deleteSuspendedEmail } from '../../repositories/suspendedEmails.js';
import { restoreAccount, suspendAccount } from '../accounts/accountSuspension.js';
import { signOut } from '../accounts/sessions.js';
import { setPlanGrant } from '../billing/planGrants.js';
import { resolveReportAsOperator } from '../moderation/reports.js';
import { setHiddenByOperator } from '../moderation/roomSettings.js';
import { deleteRoomAsOperator } from '../rooms/roomDeletion.js';

function requireUserId({ userId }: OperatorLogRow): string {
  if (!userId) {
    throw new ApiError('not_found', 'The account has been deleted');
  }
  return userId;
}

async function applyCommand(context: ServerContext, entry: OperatorLogRow): Promise<void> {
  const { command } = entry;
  switch (command.name) {
    case 'resolve-report':
      return resolveReportAsOperator(context, command.reportId);
    case 'suspend':
      return suspendAccount(context, requireUserId(entry));
    case 'restore':
      return restoreAccount(context, requireUserId(entry));
    case 'restore-email':
      return deleteSuspendedEmail(context.db, command.emailHash);
    case 'revoke-sessions':
      return signOut(context, requireUserId(entry));
    case 'grant-plan':
      return setPlanGrant(context, requireUserId(entry), command);
    case 'revoke-plan':
      return setPlanGrant(context, requireUserId(entry), null);
    case 'hide-room':
      return setHiddenByOperator(context, command.roomId, true);
    case 'unlock-room':
      return setHiddenByOperator(context, command.roomId, false);
    case 'delete-room':
      return deleteRoomAsOperator(context, command.roomId);
  }
}

/** A failed command is not retried, because it would delay every later one. */
export function applyNextCommand(context: ServerContext): Promise<void> {
  const { clock, db, logger } = context;
  return db.transaction(async transaction => {
    const entry = await lockOldestPendingEntry(transaction);
    if (entry) {
      const errorMessage = await applyCommand(context, entry).then(
        () => null,
        (error: unknown) => reportError(logger, error).message,
      );
      await finishEntry(transaction, entry.id, { finishedAt: clock.now(), errorMessage });
    }
  });
}
