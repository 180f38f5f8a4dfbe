import { randomUUID } from 'node:crypto';

import type { LiveContext } from '../../../context.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { TurnDenialReason } from '../../../schemas/turns.js';
import { getRemainingAirtimeMs } from '../../access/airtime.js';
import { assertPermission, hasPermission } from '../../access/permissions.js';
import { EMERGENCY_TURN_RATE_LIMIT } from '../../emergency/emergencies.js';
import type { Floor } from '../base/LiveRooms.js';
import { restartIdleTimer } from '../base/openRooms.js';
import { toOpenTurn } from '../base/presence.js';
import { endTurn, endTurnOfUser, queueTurnEnd } from './endTurn.js';
import { type FloorMember, runFloorTask } from './floorMembers.js';
import { storeEmergency, storeTurnStart } from './turnStorage.js';
import { sendWakePushes } from './wakePushes.js';

type TurnLimit = Pick<Floor, 'limitMs' | 'limitReason'>;

const EMERGENCY_LIMIT: TurnLimit = { limitMs: 10_000, limitReason: 'time_limit' };
const TAKEOVER_COOLDOWN_MS = 5000;

function getTurnLimit({ access, user }: FloorMember, now: Date): TurnLimit {
  const roomLimitMs = access.room.turnLimitSec * 1000;
  const airtimeMs = getRemainingAirtimeMs(user, now);
  return airtimeMs < roomLimitMs
    ? { limitMs: airtimeMs, limitReason: 'airtime' }
    : { limitMs: roomLimitMs, limitReason: 'time_limit' };
}

/** Returns what keeps the member from talking even if the floor is free. */
function findDenialReason(
  { access, liveRoom, user }: FloorMember,
  { limitMs }: TurnLimit,
  now: Date,
): TurnDenialReason | undefined {
  if (!hasPermission(access, 'speak')) {
    return access.membership.mutedByHost ? 'muted' : 'listener';
  }
  if (limitMs === 0) {
    return 'airtime';
  }
  return now.getTime() < (liveRoom.cooldownEndsAtMs.get(user.id) ?? 0) ? 'taken_over' : undefined;
}

/** The floor must be free. */
async function grantTurn(
  context: LiveContext,
  { access, blockerIds, liveRoom, user }: FloorMember,
  { limitMs, limitReason }: TurnLimit,
  { isEmergency = false, isCaptured = false },
): Promise<void> {
  const { clock, hub, relay } = context;
  const { roomId, suspendedListenerIds, wakeableListeners = [] } = liveRoom;
  const speaker = { id: user.id, displayName: user.displayName, avatarUrl: user.avatarUrl };
  const turnId = randomUUID();
  await relay.startTurn({
    roomId,
    turnId,
    speakerId: speaker.id,
    maxDurationMs: limitMs,
    isEmergency,
    isCaptured,
    excludedListenerIds: blockerIds,
    wakingListenerIds: [
      ...suspendedListenerIds,
      ...wakeableListeners.map(listener => listener.userId),
    ],
  });

  const cancelTimer = clock.setTimer(
    () => queueTurnEnd(context, roomId, turnId, limitReason),
    limitMs,
  );
  const floor = {
    turnId,
    speaker,
    startedAt: clock.now(),
    limitMs,
    limitReason,
    isEmergency,
    capturedMs: isCaptured ? 0 : undefined,
    cancelTimer,
  };
  liveRoom.floor = floor;
  liveRoom.speakersByTurn.set(turnId, speaker);
  const event = { type: 'turn.granted' as const, roomId, ...toOpenTurn(floor, floor.startedAt) };
  // The speaker's audio waits for this event, so it precedes the writes to the rest of the room.
  hub.sendToUser(speaker.id, event);
  hub.sendToRoom(roomId, event, [speaker.id]);
  sendWakePushes(context, [speaker.id, ...blockerIds], {
    roomId,
    roomName: access.room.name,
    speakerName: speaker.displayName,
  });
  storeTurnStart(context, roomId, floor);
  restartIdleTimer(context, liveRoom);
}

/** Only the permission and the rate limit can deny it. */
async function grantEmergencyTurn(context: LiveContext, member: FloorMember): Promise<void> {
  const {
    access,
    liveRoom: { roomId },
    user,
  } = member;
  assertPermission(access, 'raiseEmergency');
  await context.rateLimiter.consume(EMERGENCY_TURN_RATE_LIMIT, `${roomId}:${user.id}`);
  await endTurn(context, roomId, 'emergency');
  await grantTurn(context, member, EMERGENCY_LIMIT, { isEmergency: true });
  storeEmergency(context, roomId, user.id);
}

/** Frees the floor, unless it is held for an emergency or by the member. */
async function interruptSpeaker(
  context: LiveContext,
  { liveRoom, user }: FloorMember,
): Promise<void> {
  const { cooldownEndsAtMs, floor, roomId } = liveRoom;
  if (floor && !floor.isEmergency && floor.speaker.id !== user.id) {
    cooldownEndsAtMs.set(floor.speaker.id, context.clock.now().getTime() + TAKEOVER_COOLDOWN_MS);
    await endTurn(context, roomId, 'takeover');
  }
}

export function requestTurn(
  context: LiveContext,
  userId: string,
  { roomId, priority, isCaptured }: ClientEventOf<'turn.request'>,
): Promise<void> {
  return runFloorTask(context, roomId, userId, async member => {
    if (priority === 'emergency') {
      await grantEmergencyTurn(context, member);
      return;
    }
    if (priority === 'takeover') {
      assertPermission(member.access, 'takeOver');
    }

    const now = context.clock.now();
    const limit = getTurnLimit(member, now);
    const reason = findDenialReason(member, limit, now);
    if (priority === 'takeover' && !reason) {
      await interruptSpeaker(context, member);
    }
    if (reason || member.liveRoom.floor) {
      context.hub.sendToUser(userId, { type: 'turn.denied', roomId, reason: reason ?? 'busy' });
      return;
    }
    await grantTurn(context, member, limit, { isCaptured });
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
