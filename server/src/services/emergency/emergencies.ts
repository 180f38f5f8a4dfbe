import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import * as emergencyRepository from '../../repositories/emergencies.js';
import { insertLogEntries } from '../../repositories/moderationLog.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import type { Emergency, EmergencyParams, EmergencyPosition } from '../../schemas/emergencies.js';
import type { EncryptedContent } from '../../schemas/encryption.js';
import type { Page } from '../../schemas/pagination.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { listPositionViewerIds } from '../map/mapViewers.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';

const EMERGENCY_RATE_LIMIT = { name: 'emergencies', maxCount: 10, windowSec: 300 };
export const EMERGENCY_TURN_RATE_LIMIT = { ...EMERGENCY_RATE_LIMIT, name: 'emergency turns' };
/** One hold raises its emergency twice: over HTTP, and with its turn. */
const DEDUPLICATION_WINDOW_MS = 10_000;

async function requireEmergency(
  db: Database,
  { roomId, emergencyId }: EmergencyParams,
): Promise<Emergency> {
  const emergencies = await emergencyRepository.listRoomEmergencies(db, roomId);
  const emergency = emergencies.find(({ id }) => id === emergencyId);
  if (!emergency) {
    throw new ApiError('not_found', `Room ${roomId} has no open emergency ${emergencyId}`);
  }
  return emergency;
}

export async function listEmergencies(
  { db }: ServerContext,
  viewerId: string,
): Promise<Page<Emergency>> {
  return {
    items: await emergencyRepository.listVisibleEmergencies(db, viewerId),
    nextCursor: null,
  };
}

/** Stores, logs and announces an emergency. It needs neither a socket nor the room's audio. */
export async function raiseEmergency(
  context: ServerContext,
  senderId: string,
  roomId: string,
): Promise<Emergency> {
  const createdAt = context.clock.now();
  const isDuplicate = (other: Emergency) =>
    other.sender.id === senderId &&
    createdAt.getTime() - Date.parse(other.createdAt) < DEDUPLICATION_WINDOW_MS;

  const { emergency, isNew } = await runRoomTransaction(context, roomId, async transaction => {
    await requirePermission(transaction, senderId, roomId, 'raiseEmergency');
    const openEmergencies = await emergencyRepository.listRoomEmergencies(transaction, roomId);
    const duplicate = openEmergencies.find(isDuplicate);
    if (duplicate) {
      return { emergency: duplicate, isNew: false };
    }

    await context.rateLimiter.consume(EMERGENCY_RATE_LIMIT, `${roomId}:${senderId}`);
    const id = randomUUID();
    await emergencyRepository.upsertEmergency(transaction, {
      id,
      roomId,
      senderId,
      position: null,
      createdAt,
    });
    await insertLogEntries(transaction, [
      { roomId, actorId: senderId, action: 'raise_emergency', targetId: senderId, at: createdAt },
    ]);
    await enqueueNotification(transaction, {
      kind: 'emergency',
      roomId,
      subjectId: id,
      authorId: senderId,
      createdAt,
    });
    return {
      emergency: await requireEmergency(transaction, { roomId, emergencyId: id }),
      isNew: true,
    };
  });

  if (isNew) {
    context.hub.sendToRoom(roomId, { type: 'emergency.updated', roomId, emergency });
  }
  return emergency;
}

/** The position is shared once, so a later one is ignored. */
export async function setEmergencyPosition(
  { db, hub }: ServerContext,
  userId: string,
  params: EmergencyParams,
  content: EmergencyPosition | EncryptedContent,
): Promise<void> {
  const access = await requirePermission(db, userId, params.roomId, 'view');
  const emergency = await requireEmergency(db, params);
  if (emergency.sender.id !== userId) {
    throw new ApiError('forbidden', `Only its sender can set the position of ${emergency.id}`);
  }
  await requireRoomEncryption(db, access.room, content);

  const position = 'envelope' in content ? { envelope: content.envelope } : content;
  if (await emergencyRepository.setFirstPosition(db, emergency.id, position)) {
    hub.sendToUsers(await listPositionViewerIds(db, access, userId), {
      type: 'emergency.updated',
      roomId: params.roomId,
      emergency: { ...emergency, position },
    });
  }
}

export async function clearEmergency(
  context: ServerContext,
  actorId: string,
  params: EmergencyParams,
): Promise<void> {
  const { roomId, emergencyId } = params;
  await runRoomTransaction(context, roomId, async transaction => {
    const access = await requirePermission(transaction, actorId, roomId, 'view');
    const { sender } = await requireEmergency(transaction, params);
    if (sender.id !== actorId && !hasPermission(access, 'moderate')) {
      throw new ApiError(
        'forbidden',
        `Only its sender or a host can clear emergency ${emergencyId}`,
      );
    }
    await emergencyRepository.deleteEmergencyOfSender(transaction, roomId, sender.id);
    await insertLogEntries(transaction, [
      { roomId, actorId, action: 'clear_emergency', targetId: sender.id, at: context.clock.now() },
    ]);
  });

  context.hub.sendToRoom(roomId, { type: 'emergency.cleared', roomId, emergencyId, actorId });
}
