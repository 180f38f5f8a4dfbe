import type { Database } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { listMemberKeys } from '../../repositories/identityKeys.js';
import { getLatestEpoch, listRoster } from '../../repositories/roomKeys.js';
import type { EncryptedContent, RoomKeys, RosterEntry } from '../../schemas/encryption.js';
import { hasMapAccess } from '../access/permissions.js';

/** Returns the members for whom the room's key must be made. */
export async function listKeyMembers(db: Database, roomId: string): Promise<RoomKeys['members']> {
  const rows = await listMemberKeys(db, roomId);
  return rows.map(({ roomMode, role, ...member }) => ({
    ...member,
    hasMapKey: hasMapAccess(roomMode, role),
  }));
}

export function matchesMembers(roster: RosterEntry[], members: RoomKeys['members']): boolean {
  const entriesByUserId = new Map(roster.map(entry => [entry.userId, entry]));
  return (
    roster.length === members.length &&
    members.every(({ user, identityKey, hasMapKey }) => {
      const entry = entriesByUserId.get(user.id);
      return entry?.identityKey === identityKey && entry.hasMapKey === hasMapKey;
    })
  );
}

export async function getKeyState(
  db: Database,
  roomId: string,
): Promise<Pick<RoomKeys, 'members' | 'latestEpoch' | 'needsRotation'>> {
  const members = await listKeyMembers(db, roomId);
  const { epoch, recipientCount } = await getLatestEpoch(db, roomId);
  const isCurrent =
    recipientCount === members.length &&
    matchesMembers(await listRoster(db, roomId, epoch), members);
  return { members, latestEpoch: epoch, needsRotation: !isCurrent };
}

/** Refuses content that a former member could read or a current one could not. */
export async function requireCurrentKey(
  db: Database,
  roomId: string,
  keyEpoch: number,
): Promise<void> {
  const { latestEpoch, needsRotation } = await getKeyState(db, roomId);
  if (keyEpoch !== latestEpoch || needsRotation) {
    throw new ApiError('stale_room_key', `keyEpoch ${keyEpoch} is not current in room ${roomId}`);
  }
}

/** An encrypted room takes only an envelope under its current key, and any other only plaintext. */
export async function requireRoomEncryption(
  db: Database,
  room: RoomRow,
  content: EncryptedContent | object,
): Promise<void> {
  const isEncrypted = 'keyEpoch' in content;
  if (room.encrypted !== isEncrypted) {
    const expectedForm = room.encrypted ? 'an envelope' : 'plaintext';
    throw new ApiError('invalid_request', `Expected ${expectedForm} in room ${room.id}`);
  }
  if (isEncrypted) {
    await requireCurrentKey(db, room.id, content.keyEpoch);
  }
}
