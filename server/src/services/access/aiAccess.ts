import type { OwnedRoom } from '../../repositories/rooms.js';
import { TIER_LIMITS } from './tiers.js';

export type AiDenial = 'plan_required' | 'turned_off';

/** Returns why the room's content must not go to an AI endpoint, or `undefined` if it may. */
export function getAiDenial({ room, ownerTier }: OwnedRoom): AiDenial | undefined {
  if (!TIER_LIMITS[ownerTier].ai) {
    return 'plan_required';
  }
  return room.aiEnabled && !room.encrypted ? undefined : 'turned_off';
}
