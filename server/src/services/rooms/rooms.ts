import { hash } from '@node-rs/argon2';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import * as membershipRepository from '../../repositories/memberships.js';
import * as roomRepository from '../../repositories/rooms.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import { findProfiles } from '../../repositories/users.js';
import { idSchema } from '../../schemas/common.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import type { NewRoom, Room } from '../../schemas/rooms.js';
import type { Profile } from '../../schemas/users.js';
import { getAiDenial } from '../access/aiAccess.js';
import {
  allowsEmergencies,
  listPermissions,
  listSendStates,
  requireRoomAccess,
} from '../access/permissions.js';
import { requireJoinedRoomQuota, requireOwnedRoomQuota } from '../access/quotas.js';
import { requireModeInTier, requireReplayInTier, TIER_LIMITS } from '../access/tiers.js';
import { publishMembershipChange, toMembership } from './members.js';
import { assertPublicName } from './publicListing.js';
import { selectDefaultColor } from './selectDefaultColor.js';

const ROOM_CREATION_RATE_LIMIT = { name: 'new rooms', maxCount: 100, windowSec: 3600 };

/** Returns the other person of a direct room. */
export function getPeerId({ room, membership }: RoomAccess): string | null {
  return room.peerId === membership.userId ? room.ownerId : room.peerId;
}

async function findPeers(db: Database, accesses: RoomAccess[]): Promise<Profile[]> {
  const peerIds = accesses.flatMap(access => getPeerId(access) ?? []);
  return peerIds.length > 0 ? findProfiles(db, peerIds) : [];
}

function toRoom(access: RoomAccess, memberCount: number, peers: Profile[] = []): Room {
  const { room, membership, ownerTier } = access;
  const peer = peers.find(({ id }) => id === getPeerId(access)) ?? null;
  return {
    id: room.id,
    name: peer?.displayName ?? room.name,
    mode: room.mode,
    color: room.color,
    icon: room.icon,
    ownerId: room.ownerId,
    peer,
    hidden: room.hidden,
    hasPassword: room.passwordHash !== null,
    encrypted: room.encrypted,
    waitingRoom: room.waitingRoom,
    messageTtlSec: room.messageTtlSec,
    turnLimitSec: room.turnLimitSec,
    replayMinutes: room.replayMinutes,
    emergencyEnabled: room.emergencyEnabled,
    allowsEmergencies: allowsEmergencies(room),
    aiEnabled: room.aiEnabled,
    usesAi: !getAiDenial(access),
    recordingStartedAt: room.recordingStartedAt?.toISOString() ?? null,
    maxMembers: TIER_LIMITS[ownerTier].maxMembers,
    memberCount,
    state: room.state,
    listenerCount: room.listenerCount,
    splashStartUrl: room.splashStartUrl,
    splashEndUrl: room.splashEndUrl,
    splashMusicUrl: room.splashMusicUrl,
    splashMusicName: room.splashMusicName,
    createdAt: room.createdAt.toISOString(),
    limits: TIER_LIMITS[ownerTier],
    membership: toMembership(membership),
    permissions: listPermissions(access),
    sendStates: listSendStates(access),
  };
}

/** Call after every commit that changes a field of `Room` for all members. */
export function publishRoomChange(context: ServerContext, roomId: string): void {
  context.hub.sendToRoom(roomId, { type: 'room.updated', roomId });
  context.domainEvents.emit('roomChanged', roomId);
}

export async function getRoom(
  { db }: ServerContext,
  userId: string,
  roomId: string,
): Promise<Room> {
  const access = await requireRoomAccess(db, userId, roomId);
  const { totalCount } = await membershipRepository.getOccupancy(db, roomId);
  return toRoom(access, totalCount, await findPeers(db, [access]));
}

/** Returns all of the user's rooms by default, sorted by id. */
export async function loadRooms(
  db: Database,
  userId: string,
  afterRoomId?: string,
  limit?: number,
): Promise<Room[]> {
  const rows = await roomRepository.listRoomAccess(db, userId, afterRoomId, limit);
  const peers = await findPeers(db, rows);
  return rows.map(access => toRoom(access, access.memberCount, peers));
}

export async function listRooms(
  { db }: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Room>> {
  const rooms = await loadRooms(db, userId, decodeCursor(idSchema, cursor), limit + 1);
  return buildPage(rooms, limit, room => room.id);
}

export async function createRoom(
  context: ServerContext,
  userId: string,
  { password, ...settings }: NewRoom,
): Promise<Room> {
  if (settings.hidden === false) {
    assertPublicName(settings.name);
  }
  await context.rateLimiter.consume(ROOM_CREATION_RATE_LIMIT, userId);
  const passwordHash = password && (await hash(password));
  const color =
    settings.color ??
    selectDefaultColor(userId, await roomRepository.listRoomColors(context.db, userId));
  const now = context.clock.now();
  const access = await context.db.transaction(async transaction => {
    const { id: roomId } = await roomRepository.insertRoom(transaction, {
      turnLimitSec: INPUT_LIMITS.turnLimitDefaultSec,
      ...settings,
      color,
      replayMinutes: settings.encrypted ? 0 : settings.replayMinutes,
      passwordHash,
      ownerId: userId,
      createdAt: now,
    });
    await membershipRepository.upsertMembership(transaction, {
      roomId,
      userId,
      role: 'host',
      status: 'active',
      joinedAt: now,
    });
    const ownerAccess = await requireRoomAccess(transaction, userId, roomId);
    requireModeInTier(ownerAccess.ownerTier, settings.mode);
    requireReplayInTier(ownerAccess.ownerTier, ownerAccess.room.replayMinutes);
    await requireOwnedRoomQuota(transaction, userId, 'too_many_owned_rooms');
    await requireJoinedRoomQuota(transaction, userId);
    return ownerAccess;
  });
  publishMembershipChange(context, access.membership);
  return toRoom(access, 1);
}
