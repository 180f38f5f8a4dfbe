import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { findRoomAccess, type RoomAccess } from '../../repositories/rooms.js';
import { type Permission, permissionSchema } from '../../schemas/permissions.js';
import { roomStateSchema } from '../../schemas/rooms.js';

type PermissionRule = (access: RoomAccess) => boolean;

const isMember: PermissionRule = () => true;
const isDirect: PermissionRule = ({ room }) => room.peerId !== null;
const isOwner: PermissionRule = access =>
  !isDirect(access) && access.room.ownerId === access.membership.userId;
const isModerator: PermissionRule = ({ membership }) =>
  membership.role === 'host' || membership.role === 'cohost';
const hasPresentingRole: PermissionRule = access =>
  isModerator(access) || access.membership.role === 'presenter';
const isGuest: PermissionRule = ({ membership }) => membership.role === 'guest';
export const isOnStage: PermissionRule = access => hasPresentingRole(access) || isGuest(access);
const isListener: PermissionRule = ({ membership }) => membership.role === 'listener';
const isPodium: PermissionRule = ({ room }) => room.mode === 'podium';
const hasSpeakingRole: PermissionRule = access =>
  isPodium(access) ? isOnStage(access) : !isListener(access);
const canSpeak: PermissionRule = access =>
  hasSpeakingRole(access) && !access.membership.mutedByHost;

/** In a public room any stranger could sound the alarm, and a direct room has no host to stop it. */
export function allowsEmergencies(room: RoomAccess['room']): boolean {
  return room.emergencyEnabled && room.mode === 'walkie' && room.hidden && room.peerId === null;
}

export function hasMapAccess(
  mode: RoomAccess['room']['mode'],
  role: RoomAccess['membership']['role'],
): boolean {
  return mode !== 'podium' || (role !== 'listener' && role !== 'guest');
}

export function hasReplay({ mode, encrypted, replayMinutes }: RoomAccess['room']): boolean {
  return mode === 'walkie' && !encrypted && replayMinutes > 0;
}

/** Who may do what. Every rule also requires an active membership. */
const RULES: Record<Permission, PermissionRule> = {
  view: isMember,
  editRoom: isModerator,
  deleteRoom: isOwner,
  transferOwnership: isOwner,
  invite: access => !isListener(access) && !isGuest(access) && !isDirect(access),
  manageInvites: isModerator,
  moderate: isModerator,
  speak: canSpeak,
  replay: ({ room }) => hasReplay(room),
  // `tryPostMessage` applies this rule in SQL.
  chat: isMember,
  pinMessage: access => !isPodium(access) || isModerator(access),
  present: access => isPodium(access) && hasPresentingRole(access),
  controlBroadcast: access => isPodium(access) && isModerator(access),
  createEngagement: access => (isPodium(access) ? hasPresentingRole(access) : !isDirect(access)),
  useMap: ({ room, membership }) => hasMapAccess(room.mode, membership.role),
  record: access => isModerator(access) && !access.room.encrypted,
  alert: isDirect,
  takeOver: access => access.room.mode === 'walkie' && isModerator(access) && canSpeak(access),
  raiseEmergency: access => allowsEmergencies(access.room) && canSpeak(access),
};

export function hasPermission(access: RoomAccess, permission: Permission): boolean {
  return access.membership.status === 'active' && RULES[permission](access);
}

export function assertPermission(access: RoomAccess, permission: Permission): void {
  if (!hasPermission(access, permission)) {
    const roomId = access.room.id;
    throw new ApiError('forbidden', `User lacks permission "${permission}" in room ${roomId}`);
  }
}

export function listPermissions(access: RoomAccess): Permission[] {
  return permissionSchema.options.filter(permission => hasPermission(access, permission));
}

/**
 * Returns the room states in which the member may send audio or video. It does not depend on the
 * current state, so a client applies it to a state change without another request.
 */
export function listSendStates(access: RoomAccess): RoomAccess['room']['state'][] {
  if (!hasPermission(access, 'speak')) {
    return [];
  }
  return isPodium(access) ? ['live'] : roomStateSchema.options;
}

/**
 * Returns the access of an active or waiting member. Any other user gets `room_not_found`, so a
 * response never confirms that a hidden room exists.
 */
function requireMembership(access: RoomAccess | undefined, roomId: string): RoomAccess {
  if (access?.membership.status !== 'active' && access?.membership.status !== 'waiting') {
    throw new ApiError('room_not_found', `User has no membership in room ${roomId}`);
  }
  return access;
}

export async function requireRoomAccess(
  db: Database,
  userId: string,
  roomId: string,
): Promise<RoomAccess> {
  return requireMembership(await findRoomAccess(db, userId, roomId), roomId);
}

/** Like `requirePermission`, for access that was read together with other data. */
export function requireLoadedPermission(
  access: RoomAccess | undefined,
  roomId: string,
  permission: Permission,
): RoomAccess {
  const memberAccess = requireMembership(access, roomId);
  assertPermission(memberAccess, permission);
  return memberAccess;
}

export async function requirePermission(
  db: Database,
  userId: string,
  roomId: string,
  permission: Permission,
): Promise<RoomAccess> {
  return requireLoadedPermission(await findRoomAccess(db, userId, roomId), roomId, permission);
}
