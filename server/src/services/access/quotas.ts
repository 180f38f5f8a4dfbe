// Each check but `requireStorageQuota` follows the write in its transaction, which it rolls back.

import type { Database } from '../../db/client.js';
import { ApiError, type ErrorCode } from '../../errors.js';
import * as usageRepository from '../../repositories/usage.js';
import { findUser } from '../../repositories/users.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import type { Quota } from '../../schemas/usage.js';
import { TIER_LIMITS } from './tiers.js';

function requireWithinLimit(count: number, limitName: keyof typeof INPUT_LIMITS, code: ErrorCode) {
  if (count > INPUT_LIMITS[limitName]) {
    throw new ApiError(code, `${limitName} is ${INPUT_LIMITS[limitName]}`);
  }
}

/**
 * An uploader can neither see nor delete an expired file, which a report can hold for 30 days. Such
 * files are exempt up to one more `limit`, so that reports cannot store an unlimited amount.
 */
export async function getStorageQuota(db: Database, userId: string, now: Date): Promise<Quota> {
  const user = await findUser(db, userId);
  const limit = TIER_LIMITS[user?.tier ?? 'free'].maxStorageBytes;
  const { totalBytes, expiredBytes } = await usageRepository.sumStoredBytes(db, userId, now);
  return { used: totalBytes - Math.min(expiredBytes, limit), limit };
}

/** Throws unless the user can store `sizeBytes` more. It is binding only after `lockUsage`. */
export async function requireStorageQuota(
  db: Database,
  userId: string,
  sizeBytes: number,
  now: Date,
): Promise<void> {
  const { used, limit } = await getStorageQuota(db, userId, now);
  if (used + sizeBytes > limit) {
    throw new ApiError('storage_full', `maxStorageBytes is ${limit}, of which ${used} are in use`);
  }
}

export async function requireOwnedRoomQuota(
  transaction: Database,
  userId: string,
  code: 'too_many_owned_rooms' | 'new_owner_at_limit',
): Promise<void> {
  await usageRepository.lockUsage(transaction, userId);
  const { ownedCount } = await usageRepository.countUserRooms(transaction, userId);
  requireWithinLimit(ownedCount, 'ownedRoomMaxCount', code);
}

export async function requireJoinedRoomQuota(transaction: Database, userId: string): Promise<void> {
  await usageRepository.lockUsage(transaction, userId);
  const { joinedCount } = await usageRepository.countUserRooms(transaction, userId);
  requireWithinLimit(joinedCount, 'joinedRoomMaxCount', 'too_many_joined_rooms');
}

/** Counts by creator, so that one member cannot stop the others from inviting. */
export async function requireInviteQuota(
  transaction: Database,
  { roomId, creatorId }: { roomId: string; creatorId: string },
  now: Date,
): Promise<void> {
  await usageRepository.lockUsage(transaction, creatorId);
  const openCount = await usageRepository.countOpenInvites(transaction, roomId, creatorId, now);
  requireWithinLimit(openCount, 'openInviteMaxCount', 'too_many_invites');
}

export async function requirePollQuota(transaction: Database, roomId: string): Promise<void> {
  await usageRepository.lockUsage(transaction, roomId);
  const openCount = await usageRepository.countOpenPolls(transaction, roomId);
  requireWithinLimit(openCount, 'openPollMaxCount', 'too_many_polls');
}

export async function requireEventQuota(
  transaction: Database,
  roomId: string,
  now: Date,
): Promise<void> {
  await usageRepository.lockUsage(transaction, roomId);
  const upcomingCount = await usageRepository.countUpcomingEvents(transaction, roomId, now);
  requireWithinLimit(upcomingCount, 'upcomingEventMaxCount', 'too_many_events');
}
