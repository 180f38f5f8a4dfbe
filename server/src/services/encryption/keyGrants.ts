import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import * as keyGrantRepository from '../../repositories/keyGrants.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import type { EncryptedContent, GrantableItem } from '../../schemas/encryption.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { requireCurrentKey } from './currentKey.js';

/** A podium's listeners have no map key, so they can neither read nor grant a pin. */
export async function listGrantableItems(
  db: Database,
  access: RoomAccess,
): Promise<GrantableItem[]> {
  const roomId = access.room.id;
  const documents = await keyGrantRepository.listEncryptedItems(db, roomId, 'document');
  return hasPermission(access, 'useMap')
    ? [
        ...documents,
        ...(await keyGrantRepository.listEncryptedItems(db, roomId, 'pin')),
        ...(await keyGrantRepository.listEncryptedItems(db, roomId, 'emergency')),
        ...(await keyGrantRepository.listEncryptedItems(db, roomId, 'sitePlan')),
        ...(await keyGrantRepository.listEncryptedItems(db, roomId, 'sitePoint')),
      ]
    : documents;
}

export async function setKeyGrant(
  { db, hub }: ServerContext,
  userId: string,
  { roomId, itemId }: { roomId: string; itemId: string },
  grant: EncryptedContent,
): Promise<void> {
  const items = await listGrantableItems(db, await requirePermission(db, userId, roomId, 'view'));
  if (!items.some(item => item.id === itemId)) {
    throw new ApiError('not_found', `Room ${roomId} has no grantable item ${itemId}`);
  }
  await requireCurrentKey(db, roomId, grant.keyEpoch);
  if (await keyGrantRepository.upsertKeyGrant(db, { roomId, itemId, ...grant })) {
    hub.sendToRoom(roomId, { type: 'keys.changed', roomId });
    await keyGrantRepository.deleteOrphanedKeyGrants(db, roomId);
  }
}
