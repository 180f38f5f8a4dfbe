import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import type { MeetPinRow } from '../../db/tables/map.js';
import { ApiError } from '../../errors.js';
import * as meetPinRepository from '../../repositories/meetPins.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import type { EncryptedContent } from '../../schemas/encryption.js';
import type { MeetPin, NewMeetPin } from '../../schemas/map.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { listMapViewerIds } from './mapViewers.js';

/** Each pin notifies the whole room. */
const MEET_PIN_RATE_LIMIT = { name: 'meet pins', maxCount: 20, windowSec: 300 };

function toMeetPin({ content, ...row }: MeetPinRow): MeetPin {
  return { ...row, ...content, createdAt: row.createdAt.toISOString() };
}

export async function listMeetPins(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
): Promise<MeetPin[]> {
  await requirePermission(db, viewerId, roomId, 'useMap');
  const rows = await meetPinRepository.listMeetPins(db, roomId);
  return rows.map(toMeetPin);
}

export async function createMeetPin(
  context: ServerContext,
  creatorId: string,
  roomId: string,
  newMeetPin: NewMeetPin | EncryptedContent,
): Promise<MeetPin> {
  const { db, hub, clock, rateLimiter } = context;
  const access = await requirePermission(db, creatorId, roomId, 'useMap');
  await requireRoomEncryption(db, access.room, newMeetPin);
  await rateLimiter.consume(MEET_PIN_RATE_LIMIT, creatorId);
  const id = randomUUID();
  const createdAt = clock.now();
  const row = await runRoomTransaction(context, roomId, async transaction => {
    // Repeated under the room's lock, so that the pin cannot outlast a simultaneous removal.
    await requirePermission(transaction, creatorId, roomId, 'useMap');
    await enqueueNotification(transaction, {
      kind: 'meet_pin',
      roomId,
      subjectId: id,
      authorId: creatorId,
      createdAt,
    });
    return meetPinRepository.upsertMeetPin(transaction, {
      content: 'envelope' in newMeetPin ? { envelope: newMeetPin.envelope } : newMeetPin,
      id,
      roomId,
      creatorId,
      createdAt,
    });
  });
  const pin = toMeetPin(row);
  hub.sendToUsers(await listMapViewerIds(db, access), { type: 'pin.created', roomId, pin });
  return pin;
}

export async function deleteMeetPin(
  { db, hub }: ServerContext,
  userId: string,
  roomId: string,
  pinId: string,
): Promise<void> {
  const access = await requirePermission(db, userId, roomId, 'useMap');
  const pin = await meetPinRepository.findMeetPin(db, roomId, pinId);
  if (!pin) {
    throw new ApiError('not_found', `Room ${roomId} has no pin ${pinId}`);
  }
  if (pin.creatorId !== userId && !hasPermission(access, 'moderate')) {
    throw new ApiError('forbidden', `Only its creator or a host can delete pin ${pinId}`);
  }
  await meetPinRepository.deleteMeetPin(db, pinId);
  hub.sendToUsers(await listMapViewerIds(db, access), { type: 'pin.removed', roomId, pinId });
}
