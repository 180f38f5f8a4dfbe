import type { LiveContext, MembershipState } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { findRoomAccess, type RoomAccess } from '../../../repositories/rooms.js';
import { hasPermission, requirePermission } from '../../access/permissions.js';
import type { LiveWalkie, SpeakerAccount } from '../base/LiveRooms.js';
import { openLiveRoom } from '../base/openRooms.js';
import { loadWakeableListeners } from '../base/presence.js';
import { endTurnOfUser } from './endTurn.js';
import { loadAccount } from './speakerAccounts.js';

/** All that the floor needs to decide on a user's request. It is held in memory. */
export interface FloorMember extends SpeakerAccount {
  liveRoom: LiveWalkie;
  access: RoomAccess;
}

function findFloorMember(
  { liveRooms }: LiveContext,
  roomId: string,
  userId: string,
): FloorMember | undefined {
  const liveRoom = liveRooms.findWalkie(roomId);
  const access = liveRoom?.accessByUser.get(userId);
  const account = liveRooms.accounts.get(userId);
  return liveRoom && access && account && hasPermission(access, 'view')
    ? { ...account, liveRoom, access }
    : undefined;
}

/** Loads what the member's requests will need. Call it in the room's queue. */
export async function addFloorMember(
  context: LiveContext,
  liveRoom: LiveWalkie,
  access: RoomAccess,
): Promise<void> {
  const { userId } = access.membership;
  // An existing entry can hold a change that was announced after `access` was read.
  if (!liveRoom.accessByUser.has(userId)) {
    liveRoom.accessByUser.set(userId, access);
  }
  await Promise.all([
    loadAccount(context, userId),
    liveRoom.wakeableListeners ? undefined : loadWakeableListeners(context, liveRoom.roomId),
  ]);
}

async function loadFloorMember(context: LiveContext, roomId: string, userId: string) {
  const access = await requirePermission(context.db, userId, roomId, 'view');
  const liveRoom = access.room.mode === 'walkie' ? openLiveRoom(context, access.room) : undefined;
  if (liveRoom?.mode !== 'walkie') {
    const { mode } = liveRoom ?? access.room;
    throw new ApiError('invalid_request', `Room ${roomId} has mode "${mode}", expected "walkie"`);
  }
  await addFloorMember(context, liveRoom, access);
}

/**
 * Runs `task` in `floorQueue`, with the member's state of that moment. Only a user who has not
 * joined the room's audio waits for the database, and does so outside `floorQueue`.
 */
export async function runFloorTask(
  context: LiveContext,
  roomId: string,
  userId: string,
  task: (member: FloorMember) => Promise<void>,
): Promise<void> {
  const { floorQueue, queue } = context.liveRooms;
  if (!findFloorMember(context, roomId, userId)) {
    await queue.run(roomId, () => loadFloorMember(context, roomId, userId));
  }
  await floorQueue.run(roomId, () => {
    const member = findFloorMember(context, roomId, userId);
    if (!member) {
      throw new ApiError('service_unavailable', `Room ${roomId} closed or the user left it`);
    }
    return task(member);
  });
}

/** Makes a mute or a ban act on the floor and on playback before `reloadAccess` has read it. */
export async function applyMembershipState(
  context: LiveContext,
  roomId: string,
  userId: string,
  state: MembershipState,
): Promise<void> {
  const liveRoom = context.liveRooms.findWalkie(roomId);
  if (liveRoom && state.status !== 'active') {
    liveRoom.wakeableListeners = liveRoom.wakeableListeners?.filter(
      listener => listener.userId !== userId,
    );
    context.relay.disconnectPeer({ roomId, userId });
  }
  const previousAccess = liveRoom?.accessByUser.get(userId);
  if (!liveRoom || !previousAccess) {
    return;
  }
  const access = { ...previousAccess, membership: { ...previousAccess.membership, ...state } };
  liveRoom.accessByUser.set(userId, access);
  if (!hasPermission(access, 'speak')) {
    await endTurnOfUser(context, roomId, userId, 'moderator');
  }
}

/** Returns the stored access, and updates the floor's copy. Call it in the room's queue. */
export async function reloadAccess(
  { db, liveRooms }: LiveContext,
  roomId: string,
  userId: string,
): Promise<RoomAccess | undefined> {
  const accessByUser = liveRooms.findWalkie(roomId)?.accessByUser;
  const previousAccess = accessByUser?.get(userId);
  const access = await findRoomAccess(db, userId, roomId);
  // A change that was announced during the query is newer, and has queued its own reload.
  if (previousAccess && accessByUser?.get(userId) === previousAccess) {
    if (access && hasPermission(access, 'view')) {
      accessByUser.set(userId, access);
    } else {
      accessByUser.delete(userId);
    }
  }
  return access;
}
