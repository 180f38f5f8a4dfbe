import { DISK_REPLAY_MINUTES, MEMORY_REPLAY_MINUTES } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import type { Occupancy } from '../../repositories/memberships.js';
import type { OwnedRoom } from '../../repositories/rooms.js';
import type { RoomMode } from '../../schemas/rooms.js';
import type { Tier, TierLimits } from '../../schemas/users.js';

const GIGABYTE = 1024 ** 3;

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    maxMembers: 15,
    maxListeners: 0,
    maxConferenceParticipants: 0,
    dailyAirtimeSec: 30 * 60,
    maxReplayMinutes: MEMORY_REPLAY_MINUTES,
    maxStorageBytes: GIGABYTE,
    recordings: false,
    ai: false,
  },
  pro: {
    maxMembers: 100,
    maxListeners: 500,
    maxConferenceParticipants: 25,
    dailyAirtimeSec: null,
    maxReplayMinutes: DISK_REPLAY_MINUTES,
    maxStorageBytes: 20 * GIGABYTE,
    recordings: false,
    ai: false,
  },
  premium: {
    maxMembers: 100,
    maxListeners: 5000,
    maxConferenceParticipants: 50,
    dailyAirtimeSec: null,
    maxReplayMinutes: DISK_REPLAY_MINUTES,
    maxStorageBytes: 100 * GIGABYTE,
    recordings: true,
    ai: true,
  },
};

/** A phone wraps the room key once per person, so listeners count too. */
const ENCRYPTED_ROOM_MAX_OCCUPANCY = 100;

export function requireModeInTier(tier: Tier, mode: RoomMode): void {
  const { maxMembers, maxListeners, maxConferenceParticipants } = TIER_LIMITS[tier];
  const capacityByMode = {
    walkie: maxMembers,
    podium: maxListeners,
    conference: maxConferenceParticipants,
  };
  if (capacityByMode[mode] === 0) {
    throw new ApiError('plan_required', `Tier "${tier}" does not include mode "${mode}"`);
  }
}

export function requireReplayInTier(tier: Tier, replayMinutes: number): void {
  if (replayMinutes > TIER_LIMITS[tier].maxReplayMinutes) {
    throw new ApiError(
      'plan_required',
      `Tier "${tier}" does not include replayMinutes ${replayMinutes}`,
    );
  }
}

/** Throws if `occupancy` exceeds a limit. Only a podium counts listeners separately. */
export function requireCapacity({ room, ownerTier }: OwnedRoom, occupancy: Occupancy): void {
  const { maxMembers, maxListeners } = TIER_LIMITS[ownerTier];
  const listenerCount = room.mode === 'podium' ? occupancy.listenerCount : 0;
  if (listenerCount > 0 && maxListeners === 0) {
    throw new ApiError('broadcast_lapsed', `The owner's tier "${ownerTier}" allows no listeners`);
  }
  if (occupancy.totalCount - listenerCount > maxMembers) {
    throw new ApiError('room_full', `Tier "${ownerTier}" allows ${maxMembers} members`);
  }
  if (listenerCount > maxListeners) {
    throw new ApiError('room_full', `Tier "${ownerTier}" allows ${maxListeners} listeners`);
  }
  if (room.encrypted && occupancy.totalCount > ENCRYPTED_ROOM_MAX_OCCUPANCY) {
    throw new ApiError(
      'room_full',
      `An encrypted room allows ${ENCRYPTED_ROOM_MAX_OCCUPANCY} memberships`,
    );
  }
}
