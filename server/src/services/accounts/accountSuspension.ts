import type { ServerContext } from '../../context.js';
import { listInviteeIds } from '../../repositories/addressedInvites.js';
import { expireUserShares } from '../../repositories/locations.js';
import { updateUser } from '../../repositories/users.js';
import { endExpiredSharing } from '../map/locationSharing.js';
import { NO_DEVICE_TOKENS, publishSessionEnd } from './sessions.js';

/** An invite is not pending while its creator is suspended. */
async function notifyInvitees({ db, hub }: ServerContext, creatorId: string): Promise<void> {
  hub.sendToUsers(await listInviteeIds(db, { creatorId }), { type: 'invites.changed' });
}

/** The session's row stays, so that a phone that is offline now is told the reason later. */
export async function suspendAccount(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.now();
  await updateUser(context.db, userId, { ...NO_DEVICE_TOKENS, suspendedAt: now });
  publishSessionEnd(context, userId, 'account_suspended');
  // The user could no longer turn their sharing off.
  await expireUserShares(context.db, userId, now);
  await endExpiredSharing(context);
  await notifyInvitees(context, userId);
}

export async function restoreAccount(context: ServerContext, userId: string): Promise<void> {
  await updateUser(context.db, userId, { suspendedAt: null });
  await notifyInvitees(context, userId);
}
