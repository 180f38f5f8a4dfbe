import type { ServerContext } from '../../context.js';
import { updateUser } from '../../repositories/users.js';
import { NO_DEVICE_TOKENS, publishSessionEnd } from './sessions.js';

/** The session's row stays, so that a phone that is offline now is told the reason later. */
export async function suspendAccount(context: ServerContext, userId: string): Promise<void> {
  await updateUser(context.db, userId, { ...NO_DEVICE_TOKENS, suspendedAt: context.clock.now() });
  publishSessionEnd(context, userId, 'account_suspended');
}

export async function restoreAccount({ db }: ServerContext, userId: string): Promise<void> {
  await updateUser(db, userId, { suspendedAt: null });
}
