import type { Database } from '../../db/client.js';
import { getOccupancy, type Occupancy } from '../../repositories/memberships.js';
import type { OwnedRoom } from '../../repositories/rooms.js';
import type { Role } from '../../schemas/members.js';
import type { RoomMode } from '../../schemas/rooms.js';
import { requireCapacity } from '../access/tiers.js';

/** A demotion to listener survives a rejoin. */
export function getJoinRole(mode: RoomMode, formerRole?: Role): Role {
  return mode === 'podium' || formerRole === 'listener' ? 'listener' : 'member';
}

export function addJoiningMembers(
  occupancy: Occupancy,
  mode: RoomMode,
  joinerCount: number,
): Occupancy {
  return {
    totalCount: occupancy.totalCount + joinerCount,
    listenerCount: occupancy.listenerCount + (getJoinRole(mode) === 'listener' ? joinerCount : 0),
  };
}

/** Throws `room_full` unless one more person fits. */
export async function requireJoinCapacity(db: Database, ownedRoom: OwnedRoom): Promise<void> {
  const { id, mode } = ownedRoom.room;
  requireCapacity(ownedRoom, addJoiningMembers(await getOccupancy(db, id), mode, 1));
}

/**
 * A podium listener who gets another role counts against the member limit from then on. The reverse
 * is never refused, so that a host can always take someone off the stage.
 */
export async function requireRoleCapacity(
  db: Database,
  ownedRoom: OwnedRoom,
  currentRole: Role,
): Promise<void> {
  if (ownedRoom.room.mode === 'podium' && currentRole === 'listener') {
    const { totalCount, listenerCount } = await getOccupancy(db, ownedRoom.room.id);
    requireCapacity(ownedRoom, { totalCount: totalCount - listenerCount + 1, listenerCount: 0 });
  }
}
