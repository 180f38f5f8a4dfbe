import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../lib/hash.js';
import * as sessionRepository from '../../repositories/sessions.js';
import * as userRepository from '../../repositories/users.js';
import type { Credentials, Session } from '../../schemas/auth.js';
import type { CloseReason } from '../../schemas/connection.js';
import { consumeCode } from './signInCodes.js';
import { recordTermsAcceptance } from './terms.js';
import { toUser } from './users.js';

const TOKEN_BYTE_COUNT = 32;
const NO_DEVICE_TOKENS = { pushToken: null, pttToken: null };

export function publishSessionEnd(
  context: ServerContext,
  userId: string,
  reason: CloseReason,
): void {
  context.domainEvents.emit('sessionEnded', userId);
  context.hub.closeConnection(userId, reason);
}

/** Creates the account if it is absent, and revokes the session of the user's previous phone. */
export async function createSession(context: ServerContext, email: string): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = context.clock.now();
  const user = await context.db.transaction(async transaction => {
    const account = await userRepository.upsertUser(transaction, email, now);
    const userId = account.id;
    await recordTermsAcceptance(transaction, account, now);
    await sessionRepository.replaceSession(transaction, {
      tokenHash: hashSha256(token),
      userId,
      createdAt: now,
    });
    return userRepository.updateUser(transaction, userId, NO_DEVICE_TOKENS);
  });
  publishSessionEnd(context, user.id, 'session_replaced');
  return { token, user: toUser(user, now) };
}

export async function signIn(context: ServerContext, credentials: Credentials): Promise<Session> {
  await consumeCode(context, credentials);
  return createSession(context, credentials.email);
}

export async function signOut(context: ServerContext, userId: string): Promise<void> {
  await context.db.transaction(async transaction => {
    await userRepository.updateUser(transaction, userId, NO_DEVICE_TOKENS);
    await sessionRepository.deleteActiveSession(transaction, userId);
  });
  publishSessionEnd(context, userId, 'unauthenticated');
}

/** Returns the id of the user that `token` belongs to. */
export async function authenticateToken(
  { db }: ServerContext,
  token: string | undefined,
): Promise<string> {
  const session = token && (await sessionRepository.findSession(db, hashSha256(token)));
  if (!session) {
    throw new ApiError('unauthenticated', 'The session token is missing or unknown');
  }
  if (session.replacedAt) {
    throw new ApiError('session_replaced', 'A newer sign-in revoked the session token');
  }
  return session.userId;
}
