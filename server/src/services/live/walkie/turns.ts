import { randomUUID } from 'node:crypto';

import type { LiveContext } from '../../../context.js';
import type { UserRow } from '../../../db/tables/users.js';
import { ApiError } from '../../../errors.js';
import {
  listWakeableListeners,
  type WakeableListener,
} from '../../../repositories/channelListeners.js';
import type { RoomAccess } from '../../../repositories/rooms.js';
import * as turnRepository from '../../../repositories/turns.js';
import { findUser } from '../../../repositories/users.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { TurnDenialReason } from '../../../schemas/turns.js';
import { getRemainingAirtimeMs } from '../../access/airtime.js';
import { hasPermission, requirePermission } from '../../access/permissions.js';
import { requireUser } from '../../accounts/users.js';
import type { LiveWalkie } from '../base/LiveRooms.js';
import { openLiveRoom, queueRoomTask } from '../base/openRooms.js';
import { toOpenTurn } from '../base/presence.js';
import { endTurnById, endTurnOfUser } from './endTurn.js';
import { createReceipts } from './receipts.js';
import { sendWakePushes } from './wakePushes.js';

interface ApprovedTurnRequest {
  user: UserRow;
  roomName: string;
  limitMs: number;
  limitReason: 'time_limit' | 'airtime';
  wakeableListeners: WakeableListener[];
}

function findDenialReason(
  access: RoomAccess,
  liveRoom: LiveWalkie,
  limitMs: number,
): TurnDenialReason | undefined {
  if (!hasPermission(access, 'speak')) {
    return access.membership.mutedByHost ? 'muted' : 'listener';
  }
  if (limitMs === 0) {
    return 'airtime';
  }
  return liveRoom.floor ? 'busy' : undefined;
}

async function grantTurn(
  context: LiveContext,
  liveRoom: LiveWalkie,
  { user, roomName, limitMs, limitReason, wakeableListeners }: ApprovedTurnRequest,
): Promise<void> {
  const { clock, db, hub, relay } = context;
  const { roomId } = liveRoom;
  const speaker = { id: user.id, displayName: user.displayName, avatarUrl: user.avatarUrl };
  const turnId = randomUUID();
  const wakingListenerIds = wakeableListeners
    .map(listener => listener.userId)
    .filter(listenerId => !liveRoom.peers.get(listenerId)?.isConnected);
  const turn = { roomId, speakerId: speaker.id };
  try {
    await Promise.all([
      turnRepository.openTurn(db, { ...turn, id: turnId, startedAt: clock.now() }),
      relay.startTurn({ ...turn, turnId, maxDurationMs: limitMs, wakingListenerIds }),
    ]);
  } catch (error) {
    await relay.endTurn({ roomId, turnId, drain: false });
    throw error;
  }

  const cancelTimer = clock.setTimer(() => {
    queueRoomTask(context, roomId, () => endTurnById(context, roomId, turnId, limitReason));
  }, limitMs);
  const startedAt = clock.now();
  liveRoom.floor = { turnId, speaker, startedAt, limitMs, cancelTimer };
  hub.sendToRoom(roomId, {
    type: 'turn.granted',
    roomId,
    ...toOpenTurn(liveRoom.floor, startedAt),
  });
  sendWakePushes(
    context,
    { roomId, roomName, speakerName: speaker.displayName },
    wakeableListeners,
  );
  createReceipts(context, turnId);
}

export async function requestTurn(
  context: LiveContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const { clock, db, hub, liveRooms } = context;
  await liveRooms.queue.run(roomId, async () => {
    const [access, user, listeners] = await Promise.all([
      requirePermission(db, userId, roomId, 'view'),
      findUser(db, userId).then(requireUser),
      listWakeableListeners(db, roomId),
    ]);
    const { room } = access;
    const liveRoom = room.mode === 'walkie' ? openLiveRoom(context, room) : undefined;
    if (liveRoom?.mode !== 'walkie') {
      const { mode } = liveRoom ?? room;
      throw new ApiError('invalid_request', `Room ${roomId} has mode "${mode}", expected "walkie"`);
    }
    const limitMs = Math.min(room.turnLimitSec * 1000, getRemainingAirtimeMs(user, clock.now()));
    const reason = findDenialReason(access, liveRoom, limitMs);
    if (reason) {
      hub.sendToUser(userId, { type: 'turn.denied', roomId, reason });
      return;
    }
    const wakeableListeners = listeners.filter(listener => listener.userId !== userId);
    const limitReason = limitMs < room.turnLimitSec * 1000 ? 'airtime' : 'time_limit';
    await grantTurn(context, liveRoom, {
      user,
      roomName: room.name,
      limitMs,
      limitReason,
      wakeableListeners,
    });
  });
}

/** Ends the user's own turn or, given `turnId`, lets a moderator end that turn. Idempotent. */
export function releaseTurn(
  context: LiveContext,
  userId: string,
  { roomId, turnId, sentPacketCount }: ClientEventOf<'turn.end'>,
): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    if (turnId === undefined) {
      return endTurnOfUser(context, roomId, userId, 'released', sentPacketCount);
    }
    const isOwnTurn = context.liveRooms.findWalkie(roomId)?.floor?.speaker.id === userId;
    await requirePermission(context.db, userId, roomId, isOwnTurn ? 'view' : 'moderate');
    await endTurnById(context, roomId, turnId, isOwnTurn ? 'released' : 'moderator');
  });
}
