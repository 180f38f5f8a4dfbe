import { randomBytes } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../lib/hash.js';
import * as sessionRepository from '../../repositories/sessions.js';
import { isEmailSuspended } from '../../repositories/suspendedEmails.js';
import * as userRepository from '../../repositories/users.js';
import type { Credentials, Session } from '../../schemas/auth.js';
import type { CloseReason } from '../../schemas/connection.js';
import { consumeCode } from './signInCodes.js';
import { recordTermsAcceptance } from './terms.js';
import { toUser } from './users.js';

export const SESSION_IDLE_DAYS = 180;
const SESSION_RENEWAL_INTERVAL_HOURS = 24;
const TOKEN_BYTE_COUNT = 32;
export const NO_DEVICE_TOKENS = { pushToken: null, pttToken: null };

export function publishSessionEnd(
  context: ServerContext,
  userId: string,
  reason: CloseReason,
): void {
  context.domainEvents.emit('sessionEnded', userId);
  context.hub.closeConnection(userId, reason);
}

function assertNotSuspended({ suspendedAt }: { suspendedAt: Date | null }): void {
  if (suspendedAt) {
    throw new ApiError('account_suspended', 'The operator has suspended the account');
  }
}

function getRenewalCutoff(now: Date): Date {
  return subHours(now, SESSION_RENEWAL_INTERVAL_HOURS);
}

/** `lastUsedAt` can precede the last use by one renewal interval. */
function getExpiryCutoff(now: Date): Date {
  return subDays(getRenewalCutoff(now), SESSION_IDLE_DAYS);
}

/** Creates the account if it is absent, and revokes the session of the user's previous phone. */
export async function createSession(context: ServerContext, email: string): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = context.clock.now();
  const user = await context.db.transaction(async transaction => {
    const account = await userRepository.upsertUser(transaction, email, now);
    assertNotSuspended(account);
    // After `upsertUser`, which waits for a deletion of the account that is in progress.
    if (await isEmailSuspended(transaction, hashSha256(email))) {
      throw new ApiError('account_suspended', 'email belonged to a suspended account');
    }
    const userId = account.id;
    await recordTermsAcceptance(transaction, account, now);
    await sessionRepository.replaceSession(transaction, {
      tokenHash: hashSha256(token),
      userId,
      createdAt: now,
      lastUsedAt: now,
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

/** Also deletes the push tokens, so that the phone of an expired session gets no notifications. */
export async function endExpiredSessions(context: ServerContext): Promise<void> {
  const cutoff = getExpiryCutoff(context.clock.now());
  for (const { userId } of await sessionRepository.listUnusedSessions(context.db, cutoff)) {
    const hasEnded = await context.db.transaction(async transaction => {
      await userRepository.lockUser(transaction, userId);
      const isDeleted = await sessionRepository.deleteUnusedSession(transaction, userId, cutoff);
      if (isDeleted) {
        await userRepository.updateUser(transaction, userId, NO_DEVICE_TOKENS);
      }
      return isDeleted;
    });
    if (hasEnded) {
      publishSessionEnd(context, userId, 'unauthenticated');
    }
  }
}

/** Returns the id of the user that `token` belongs to, and counts as a use of the session. */
export async function authenticateToken(
  { db, clock }: ServerContext,
  token: string | undefined,
): Promise<string> {
  const now = clock.now();
  const session = token && (await sessionRepository.findSession(db, hashSha256(token)));
  if (!session || session.lastUsedAt < getExpiryCutoff(now)) {
    throw new ApiError('unauthenticated', 'The session token is missing, unknown or expired');
  }
  assertNotSuspended(session);
  if (session.replacedAt) {
    throw new ApiError('session_replaced', 'A newer sign-in revoked the session token');
  }
  if (session.lastUsedAt < getRenewalCutoff(now)) {
    await sessionRepository.renewSession(db, hashSha256(token), now);
  }
  return session.userId;
}

/** Returns, from one query, those of `tokens` that `authenticateToken` would refuse or renew. */
export async function filterStaleTokens(
  { db, clock }: ServerContext,
  tokens: string[],
): Promise<string[]> {
  const tokensByHash = new Map(tokens.map(token => [hashSha256(token), token]));
  const staleHashes = await sessionRepository.filterStaleTokenHashes(
    db,
    [...tokensByHash.keys()],
    getRenewalCutoff(clock.now()),
  );
  return staleHashes.flatMap(hash => tokensByHash.get(hash) ?? []);
}
