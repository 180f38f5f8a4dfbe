import { hash } from '@node-rs/argon2';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { listRoomEmergencies } from '../../repositories/emergencies.js';
import * as membershipRepository from '../../repositories/memberships.js';
import * as roomRepository from '../../repositories/rooms.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import type { RoomNotice } from '../../schemas/roomNotices.js';
import type { Room, RoomMode, RoomUpdate } from '../../schemas/rooms.js';
import { requirePermission } from '../access/permissions.js';
import { requireCapacity, requireModeInTier, requireReplayInTier } from '../access/tiers.js';
import { createRoomNotices } from '../chat/roomNotices.js';
import { admitInArrivalOrder } from '../joining/waitingRoom.js';
import { publishMembershipChange } from '../rooms/members.js';
import { assertListingAllowed } from '../rooms/publicListing.js';
import { shortenReplay } from '../rooms/replayRetention.js';
import { getRoom, publishRoomChange } from '../rooms/rooms.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { replaceSplashFiles } from '../rooms/splashFiles.js';

async function requireModeChangeAllowed(
  db: Database,
  { room, ownerTier, membership }: RoomAccess,
  mode: RoomMode,
  listenerIds: string[],
): Promise<void> {
  requireModeInTier(ownerTier, mode);
  const occupancy = await membershipRepository.getOccupancy(db, room.id);
  // A lapsed plan evicts nobody, so the room keeps the member limit under which it was filled.
  const capacityTier = ownerTier === 'free' ? 'pro' : ownerTier;
  requireCapacity({ room: { ...room, mode }, ownerTier: capacityTier }, occupancy);
  if (listenerIds.some(listenerId => listenerId !== membership.userId)) {
    throw new ApiError('room_in_use', `Other members are in the audio of room ${room.id}`);
  }
}

/** Its exact position would reach strangers in a public room, and the listeners of a podium. */
async function requireNoOpenEmergency(db: Database, roomId: string): Promise<void> {
  if ((await listRoomEmergencies(db, roomId)).length > 0) {
    throw new ApiError('emergency_open', `Room ${roomId} has an open emergency`);
  }
}

function requireReplayAllowed({ room, ownerTier }: RoomAccess, replayMinutes: number): void {
  if (room.encrypted) {
    throw new ApiError('forbidden', 'replayMinutes must be 0 in an encrypted room');
  }
  requireReplayInTier(ownerTier, replayMinutes);
}

/** Members are told of each change to how long the room keeps what they say. */
function listNotices(room: RoomRow, settings: RoomUpdate): RoomNotice[] {
  const { replayMinutes = room.replayMinutes, messageTtlSec = room.messageTtlSec } = settings;
  const notices: RoomNotice[] = [];
  if (replayMinutes !== room.replayMinutes) {
    notices.push({ kind: 'replay', replayMinutes });
  }
  if (messageTtlSec !== room.messageTtlSec) {
    notices.push({ kind: 'messageExpiry', messageTtlSec });
  }
  return notices;
}

export async function updateRoom(
  context: ServerContext,
  userId: string,
  roomId: string,
  { password, disconnectListeners, ...settings }: RoomUpdate,
): Promise<Room> {
  const listenerIds =
    settings.mode && !disconnectListeners
      ? await context.roomRouter.runCommand('listListenerIds', roomId)
      : [];
  const changes = await runRoomTransaction(context, roomId, async transaction => {
    const access = await requirePermission(transaction, userId, roomId, 'editRoom');
    const { room } = access;
    assertListingAllowed(room, settings);
    const now = context.clock.now();
    const { replayMinutes = room.replayMinutes } = settings;
    if (replayMinutes > room.replayMinutes) {
      requireReplayAllowed(access, replayMinutes);
    } else if (replayMinutes < room.replayMinutes) {
      await shortenReplay(transaction, roomId, replayMinutes, now);
    }
    const mode = settings.mode ?? room.mode;
    if (mode !== room.mode || (room.hidden && settings.hidden === false)) {
      await requireNoOpenEmergency(transaction, roomId);
    }
    if (mode !== room.mode) {
      await requireModeChangeAllowed(transaction, access, mode, listenerIds);
      await roomRepository.updateRoom(transaction, roomId, { state: 'idle', listenerCount: 0 });
    }
    await replaceSplashFiles(transaction, access, settings);
    const passwordHash = password && (await hash(password));
    await roomRepository.updateRoom(transaction, roomId, { ...settings, mode, passwordHash });
    return {
      noticeEvents: await createRoomNotices(
        transaction,
        access.membership,
        listNotices(room, settings),
        now,
      ),
      // The other modes have no stage and no audience.
      memberships:
        room.mode === 'podium' && mode !== 'podium'
          ? await membershipRepository.replaceRoles(
              transaction,
              roomId,
              ['presenter', 'guest', 'listener'],
              'member',
            )
          : [],
      admission:
        room.waitingRoom && settings.waitingRoom === false
          ? await admitInArrivalOrder(transaction, { ...access, room: { ...room, mode } }, now)
          : undefined,
    };
  });
  changes.memberships.forEach(membership => publishMembershipChange(context, membership));
  changes.admission?.admitted.forEach(membership => publishMembershipChange(context, membership));
  changes.noticeEvents.forEach(event => context.hub.sendToRoom(roomId, event));
  publishRoomChange(context, roomId);
  return getRoom(context, userId, roomId);
}

/** With `false`, the room stays hidden until a host lists it. */
export async function setHiddenByOperator(
  context: ServerContext,
  roomId: string,
  isHiddenByOperator: boolean,
): Promise<void> {
  const hidden = isHiddenByOperator ? true : undefined;
  await roomRepository.updateRoom(context.db, roomId, { isHiddenByOperator, hidden });
  publishRoomChange(context, roomId);
}
