import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { revokeInvitesOfInvitee } from '../../repositories/addressedInvites.js';
import { filterContactIds } from '../../repositories/contacts.js';
import * as membershipRepository from '../../repositories/memberships.js';
import { deleteAlerts } from '../../repositories/notifications.js';
import * as roomRepository from '../../repositories/rooms.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import type { Room } from '../../schemas/rooms.js';
import { requireJoinedRoomQuota } from '../access/quotas.js';
import { endMembership, publishMembershipChange } from '../rooms/members.js';
import { getRoom } from '../rooms/rooms.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { selectDefaultColor } from '../rooms/selectDefaultColor.js';
import { addAddressedInvites, INVITE_RATE_LIMIT, publishInviteChange } from './addressedInvites.js';

async function ensureDirectRoomId(
  db: Database,
  ownerId: string,
  peerId: string,
  createdAt: Date,
): Promise<string> {
  await roomRepository.insertDirectRoom(db, {
    name: 'Direct talk',
    mode: 'walkie',
    color: selectDefaultColor(peerId, await roomRepository.listRoomColors(db, ownerId)),
    ownerId,
    peerId,
    aiEnabled: false,
    turnLimitSec: INPUT_LIMITS.turnLimitDefaultSec,
    createdAt,
  });
  const roomId = await roomRepository.findDirectRoomId(db, ownerId, peerId);
  if (!roomId) {
    throw new ApiError('not_found', `User ${peerId} has been deleted`);
  }
  return roomId;
}

/**
 * Makes the user a member of their direct room with `peerId`, which counts as accepting it. A peer
 * who is no member gets an invite, and nothing else from the room until they accept.
 */
export async function openDirectRoom(
  context: ServerContext,
  userId: string,
  peerId: string,
): Promise<Room> {
  const { db, clock, rateLimiter } = context;
  if ((await filterContactIds(db, userId, [peerId])).length === 0) {
    throw new ApiError(
      'no_shared_room',
      'peerId must share a room with the user, and not be blocked',
    );
  }
  const now = clock.now();
  const roomId = await ensureDirectRoomId(db, userId, peerId, now);
  const listMemberIds = (database: Database) =>
    membershipRepository.filterJoinedUserIds(database, roomId, [userId, peerId]);
  if (!(await listMemberIds(db)).includes(peerId)) {
    await rateLimiter.consume(INVITE_RATE_LIMIT, userId);
  }

  const newMembership = await runRoomTransaction(context, roomId, async transaction => {
    const memberIds = await listMemberIds(transaction);
    if (!memberIds.includes(peerId)) {
      await addAddressedInvites(
        transaction,
        { roomId, creatorId: userId, inviteeIds: [peerId] },
        now,
      );
    }
    if (memberIds.includes(userId)) {
      return undefined;
    }
    await revokeInvitesOfInvitee(transaction, roomId, userId);
    const membership = await membershipRepository.upsertMembership(transaction, {
      roomId,
      userId,
      role: 'member',
      status: 'active',
      joinedAt: now,
    });
    await requireJoinedRoomQuota(transaction, userId);
    return membership;
  });
  if (newMembership) {
    publishMembershipChange(context, newMembership);
  }
  publishInviteChange(context, [peerId]);
  return getRoom(context, userId, roomId);
}

/** To the blocked person, this looks as if the blocker had left. */
export async function endDirectTalk(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const roomId = await roomRepository.findDirectRoomId(context.db, blockerId, blockedId);
  if (!roomId) {
    return;
  }
  const endedMembership = await runRoomTransaction(context, roomId, async transaction => {
    await deleteAlerts(transaction, [blockerId, blockedId], { roomId });
    const membership = await membershipRepository.findMembership(transaction, roomId, blockerId);
    return membership?.status === 'active'
      ? endMembership(transaction, membership, 'removed')
      : undefined;
  });
  if (endedMembership) {
    publishMembershipChange(context, endedMembership);
  }
}
