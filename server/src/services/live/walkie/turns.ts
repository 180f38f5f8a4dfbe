import { randomUUID } from 'node:crypto';

import type { LiveContext } from '../../../context.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { TurnDenialReason } from '../../../schemas/turns.js';
import { getRemainingAirtimeMs } from '../../access/airtime.js';
import { assertPermission, hasPermission } from '../../access/permissions.js';
import { restartIdleTimer } from '../base/openRooms.js';
import { toOpenTurn } from '../base/presence.js';
import { endTurn, endTurnOfUser, queueTurnEnd } from './endTurn.js';
import { type FloorMember, runFloorTask } from './floorMembers.js';
import { storeTurnStart } from './turnStorage.js';
import { sendWakePushes } from './wakePushes.js';

interface TurnLimit {
  limitMs: number;
  limitReason: 'time_limit' | 'airtime';
}

function getTurnLimit({ access, user }: FloorMember, now: Date): TurnLimit {
  const roomLimitMs = access.room.turnLimitSec * 1000;
  const airtimeMs = getRemainingAirtimeMs(user, now);
  return airtimeMs < roomLimitMs
    ? { limitMs: airtimeMs, limitReason: 'airtime' }
    : { limitMs: roomLimitMs, limitReason: 'time_limit' };
}

function findDenialReason(
  { access, liveRoom }: FloorMember,
  { limitMs }: TurnLimit,
): TurnDenialReason | undefined {
  if (!hasPermission(access, 'speak')) {
    return access.membership.mutedByHost ? 'muted' : 'listener';
  }
  if (limitMs === 0) {
    return 'airtime';
  }
  return liveRoom.floor ? 'busy' : undefined;
}

/** The floor must be free. */
async function grantTurn(
  context: LiveContext,
  { access, liveRoom, user }: FloorMember,
  { limitMs, limitReason }: TurnLimit,
): Promise<void> {
  const { clock, hub, relay } = context;
  const { roomId, peers, wakeableListeners = [] } = liveRoom;
  const speaker = { id: user.id, displayName: user.displayName, avatarUrl: user.avatarUrl };
  const turnId = randomUUID();
  await relay.startTurn({
    roomId,
    turnId,
    speakerId: speaker.id,
    maxDurationMs: limitMs,
    wakingListenerIds: wakeableListeners
      .map(listener => listener.userId)
      .filter(listenerId => !peers.get(listenerId)?.isConnected),
  });

  const cancelTimer = clock.setTimer(
    () => queueTurnEnd(context, roomId, turnId, limitReason),
    limitMs,
  );
  const floor = { turnId, speaker, startedAt: clock.now(), limitMs, cancelTimer };
  liveRoom.floor = floor;
  liveRoom.speakersByTurn.set(turnId, speaker);
  hub.sendToRoom(roomId, { type: 'turn.granted', roomId, ...toOpenTurn(floor, floor.startedAt) });
  sendWakePushes(context, speaker.id, {
    roomId,
    roomName: access.room.name,
    speakerName: speaker.displayName,
  });
  storeTurnStart(context, roomId, floor);
  restartIdleTimer(context, liveRoom);
}

export function requestTurn(context: LiveContext, userId: string, roomId: string): Promise<void> {
  return runFloorTask(context, roomId, userId, async member => {
    const limit = getTurnLimit(member, context.clock.now());
    const reason = findDenialReason(member, limit);
    if (reason) {
      context.hub.sendToUser(userId, { type: 'turn.denied', roomId, reason });
      return;
    }
    await grantTurn(context, member, limit);
  });
}

/** Ends the user's own turn or, given `turnId`, lets a moderator end that turn. Idempotent. */
export function releaseTurn(
  context: LiveContext,
  userId: string,
  { roomId, turnId, sentPacketCount }: ClientEventOf<'turn.end'>,
): Promise<void> {
  if (turnId === undefined) {
    return endTurnOfUser(context, roomId, userId, 'released', sentPacketCount);
  }
  return runFloorTask(context, roomId, userId, async ({ access, liveRoom: { floor } }) => {
    const isOwnTurn = floor?.speaker.id === userId;
    assertPermission(access, isOwnTurn ? 'view' : 'moderate');
    if (floor?.turnId === turnId) {
      await endTurn(context, roomId, isOwnTurn ? 'released' : 'moderator');
    }
  });
}
