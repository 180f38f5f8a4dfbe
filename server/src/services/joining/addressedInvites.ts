import { addDays } from 'date-fns/addDays';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import * as addressedInviteRepository from '../../repositories/addressedInvites.js';
import { filterContactIds, listInvitableContacts } from '../../repositories/contacts.js';
import { findInvite } from '../../repositories/invites.js';
import { countActiveMembers, filterJoinedUserIds } from '../../repositories/memberships.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import { idSchema } from '../../schemas/common.js';
import type { Contact, ContactQuery, ReceivedInvite } from '../../schemas/invites.js';
import { buildPage, decodeCursor, type Page } from '../../schemas/pagination.js';
import { requirePermission } from '../access/permissions.js';
import { requireInviteQuota } from '../access/quotas.js';
import { toRoomPreview } from '../rooms/roomSearch.js';
import { queueRoomTransaction } from '../rooms/roomTransactions.js';
import { generateCode } from './invites.js';

const LIFETIME_DAYS = 7;
const MAX_LISTED_COUNT = 50;

export const INVITE_RATE_LIMIT = {
  name: 'invite requests',
  maxCount: 30,
  windowSec: 600,
  isShared: true,
};

/** The caller holds the room's lock, and calls `publishInviteChange` after the commit. */
export async function addAddressedInvites(
  transaction: Database,
  { roomId, creatorId, inviteeIds }: { roomId: string; creatorId: string; inviteeIds: string[] },
  createdAt: Date,
): Promise<void> {
  if (inviteeIds.length === 0) {
    return;
  }
  const fields = {
    roomId,
    creatorId,
    createdAt,
    expiresAt: addDays(createdAt, LIFETIME_DAYS),
    maxUses: 1,
  };
  const invites = await addressedInviteRepository.upsertAddressedInvites(
    transaction,
    inviteeIds.map(inviteeId => ({ ...fields, inviteeId, code: generateCode() })),
  );
  await requireInviteQuota(transaction, { roomId, creatorId }, createdAt);
  for (const { id: subjectId } of invites) {
    await enqueueNotification(transaction, {
      kind: 'invite',
      roomId,
      subjectId,
      authorId: creatorId,
      createdAt,
    });
  }
}

export function publishInviteChange({ hub }: ServerContext, inviteeIds: string[]): void {
  hub.sendToUsers(inviteeIds, { type: 'invites.changed' });
}

export async function listContacts(
  { db, clock }: ServerContext,
  viewerId: string,
  roomId: string,
  { cursor, limit, ...filter }: ContactQuery,
): Promise<Page<Contact>> {
  await requirePermission(db, viewerId, roomId, 'invite');
  const afterUserId = decodeCursor(idSchema, cursor);
  const contacts = await listInvitableContacts(
    db,
    { ...filter, viewerId, roomId, afterUserId, limit: limit + 1 },
    clock.now(),
  );
  return buildPage(contacts, limit, contact => contact.id);
}

/** Skips each of `userIds` who is no contact or has joined, since both can change during a selection. */
export async function inviteContacts(
  context: ServerContext,
  creatorId: string,
  roomId: string,
  userIds: string[],
): Promise<void> {
  await requirePermission(context.db, creatorId, roomId, 'invite');
  await context.rateLimiter.consume(INVITE_RATE_LIMIT, creatorId);
  const contactIds = await filterContactIds(context.db, creatorId, userIds);
  await queueRoomTransaction(context, roomId, async transaction => {
    const joinedIds = await filterJoinedUserIds(transaction, roomId, contactIds);
    const inviteeIds = contactIds.filter(id => !joinedIds.includes(id));
    await addAddressedInvites(transaction, { roomId, creatorId, inviteeIds }, context.clock.now());
  });
  publishInviteChange(context, contactIds);
}

/** Returns the newest invite to each room, newest first. */
export async function listReceivedInvites(
  { db, clock }: ServerContext,
  userId: string,
): Promise<Page<ReceivedInvite>> {
  const rows = await addressedInviteRepository.listPendingInvites(
    db,
    userId,
    clock.now(),
    MAX_LISTED_COUNT,
  );
  const roomIds = rows.map(({ room }) => room.id);
  const memberCounts = await countActiveMembers(db, roomIds);
  const items = rows
    .filter(({ room }, index) => roomIds.indexOf(room.id) === index)
    .map(({ invite, inviter, room, ownerTier }) => ({
      id: invite.id,
      code: invite.code,
      inviter,
      room: toRoomPreview({ room, ownerTier }, memberCounts.get(room.id) ?? 0, null),
      isDirect: room.peerId !== null,
    }));
  return { items, nextCursor: null };
}

/** Also declines the user's other invites to the same room. The inviter is not told. */
export async function declineInvite(
  { db }: ServerContext,
  userId: string,
  code: string,
): Promise<void> {
  const invite = await findInvite(db, code);
  if (invite?.inviteeId !== userId) {
    throw new ApiError('invite_not_found', 'No invite to the user has this code');
  }
  await addressedInviteRepository.revokeInvitesOfInvitee(db, invite.roomId, userId);
}
