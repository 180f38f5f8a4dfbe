import type { ServerContext } from '../../context.js';
import { expireUserShares } from '../../repositories/locations.js';
import { updateUser } from '../../repositories/users.js';
import { endExpiredSharing } from '../map/locationSharing.js';
import { NO_DEVICE_TOKENS, publishSessionEnd } from './sessions.js';

/** The session's row stays, so that a phone that is offline now is told the reason later. */
export async function suspendAccount(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.now();
  await updateUser(context.db, userId, { ...NO_DEVICE_TOKENS, suspendedAt: now });
  publishSessionEnd(context, userId, 'account_suspended');
  // The user could no longer turn their sharing off.
  await expireUserShares(context.db, userId, now);
  await endExpiredSharing(context);
}

export async function restoreAccount({ db }: ServerContext, userId: string): Promise<void> {
  await updateUser(db, userId, { suspendedAt: null });
}
