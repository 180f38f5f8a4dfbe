import type { ServerContext } from '../../context.js';
import { countActiveMembers } from '../../repositories/memberships.js';
import { type OwnedRoom, searchPublicRooms } from '../../repositories/rooms.js';
import { creationKeySchema, getCreationKey } from '../../schemas/creationKey.js';
import type { MembershipStatus, NameQuery } from '../../schemas/members.js';
import { buildPage, decodeCursor, type Page } from '../../schemas/pagination.js';
import type { RoomPreview } from '../../schemas/rooms.js';
import { getAiDenial } from '../access/aiAccess.js';

export function toRoomPreview(
  { room, ownerTier }: OwnedRoom,
  memberCount: number,
  membershipStatus: MembershipStatus | null,
): RoomPreview {
  return {
    id: room.id,
    name: room.name,
    mode: room.mode,
    color: room.color,
    icon: room.icon,
    hidden: room.hidden,
    hasPassword: room.passwordHash !== null,
    encrypted: room.encrypted,
    waitingRoom: room.waitingRoom,
    usesAi: !getAiDenial({ room, ownerTier }),
    recordingStartedAt: room.recordingStartedAt?.toISOString() ?? null,
    state: room.state,
    listenerCount: room.listenerCount,
    memberCount,
    createdAt: room.createdAt.toISOString(),
    hasJoined: membershipStatus === 'active' || membershipStatus === 'waiting',
  };
}

export async function searchRooms(
  { db }: ServerContext,
  viewerId: string,
  { query, cursor, limit }: NameQuery,
): Promise<Page<RoomPreview>> {
  const rows = await searchPublicRooms(db, {
    viewerId,
    query,
    before: decodeCursor(creationKeySchema, cursor),
    limit: limit + 1,
  });
  const memberCounts = await countActiveMembers(
    db,
    rows.map(({ room }) => room.id),
  );
  const previews = rows.map(row =>
    toRoomPreview(row, memberCounts.get(row.room.id) ?? 0, row.status),
  );
  return buildPage(previews, limit, getCreationKey);
}
