import type { ServerContext } from '../../context.js';
import { type Database, getOnlyRow } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { listReplacedKeys } from '../../repositories/identityKeys.js';
import { listKeyVersions } from '../../repositories/keyVersions.js';
import * as keyRepository from '../../repositories/roomKeys.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import type { KeyDistribution, RoomKeys } from '../../schemas/encryption.js';
import type { KeyCursors } from '../../schemas/sync.js';
import { requirePermission } from '../access/permissions.js';
import { queueRoomTransaction } from '../rooms/roomTransactions.js';
import { getKeyState, listKeyMembers, matchesMembers } from './currentKey.js';
import { listGrantableItems } from './keyGrants.js';

/** Allows one rotation for each person while a room of 100 fills. */
const DISTRIBUTION_RATE_LIMIT = { name: 'key distributions', maxCount: 200, windowSec: 600 };

async function requireEncryptedRoom(
  db: Database,
  userId: string,
  roomId: string,
): Promise<RoomAccess> {
  const access = await requirePermission(db, userId, roomId, 'view');
  if (!access.room.encrypted) {
    throw new ApiError('invalid_request', `Room ${roomId} is not encrypted`);
  }
  return access;
}

/** Reads one snapshot, because the app never asks again for the epochs up to `latestEpoch`. */
export function getRoomKeys(
  { db }: ServerContext,
  userId: string,
  roomId: string,
  afterEpoch: number,
): Promise<RoomKeys> {
  async function readRoomKeys(snapshot: Database): Promise<RoomKeys> {
    const access = await requireEncryptedRoom(snapshot, userId, roomId);
    const keyState = await getKeyState(snapshot, roomId);
    const identityKey = keyState.members.find(member => member.user.id === userId)?.identityKey;
    const shares = identityKey
      ? await keyRepository.listShares(snapshot, roomId, { userId, identityKey }, afterEpoch)
      : [];
    const epochs = shares.map(share => share.epoch);
    return {
      ...keyState,
      shares,
      recipients: await keyRepository.listRecipients(snapshot, roomId, epochs),
      replacedKeys: await listReplacedKeys(snapshot, roomId),
      grantableItems: await listGrantableItems(snapshot, access),
      version: getOnlyRow(await listKeyVersions(snapshot, [roomId])).version,
    };
  }
  return db.transaction(readRoomKeys, { isolationLevel: 'repeatable read' });
}

/** Returns the keys of the rooms among `roomIds` whose cursor is outdated. */
export async function syncRoomKeys(
  context: ServerContext,
  userId: string,
  roomIds: string[],
  cursors: KeyCursors,
): Promise<Record<string, RoomKeys>> {
  const versions = roomIds.length > 0 ? await listKeyVersions(context.db, roomIds) : [];
  const keysByRoom: Record<string, RoomKeys> = {};
  for (const { roomId, version } of versions) {
    const cursor = cursors[roomId];
    if (cursor && cursor.version !== version) {
      keysByRoom[roomId] = await getRoomKeys(context, userId, roomId, cursor.afterEpoch);
    }
  }
  return keysByRoom;
}

/** Of two members who distribute the same epoch, the second gets `stale_room_key`. */
export async function distributeRoomKey(
  context: ServerContext,
  userId: string,
  roomId: string,
  distribution: KeyDistribution,
): Promise<void> {
  const { hub, rateLimiter } = context;
  const { epoch, distributorKey, recipients } = distribution;
  await rateLimiter.consume(DISTRIBUTION_RATE_LIMIT, userId);
  await queueRoomTransaction(context, roomId, async transaction => {
    await requireEncryptedRoom(transaction, userId, roomId);
    const expectedEpoch = (await keyRepository.getLatestEpoch(transaction, roomId)).epoch + 1;
    if (epoch !== expectedEpoch) {
      throw new ApiError('stale_room_key', `epoch: Expected ${expectedEpoch}, received ${epoch}`);
    }
    const members = await listKeyMembers(transaction, roomId);
    if (!matchesMembers(recipients, members)) {
      throw new ApiError('stale_room_key', 'recipients: Expected the current key of each member');
    }
    if (members.find(member => member.user.id === userId)?.identityKey !== distributorKey) {
      throw new ApiError('invalid_request', "distributorKey: Expected the caller's identity key");
    }
    await keyRepository.insertDistribution(transaction, roomId, distribution);
  });
  hub.sendToRoom(roomId, { type: 'keys.changed', roomId });
}
