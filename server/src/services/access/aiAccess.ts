import type { Database } from '../../db/client.js';
import type { LanguageModel } from '../../integrations/ai/ai.js';
import { findOwnedRoom, type OwnedRoom } from '../../repositories/rooms.js';
import { TIER_LIMITS } from './tiers.js';

type AiDenial = 'plan_required' | 'turned_off';

/** Returns why the room's content must not go to an AI endpoint, or `undefined` if it may. */
export function getAiDenial({ room, ownerTier }: OwnedRoom): AiDenial | undefined {
  if (!TIER_LIMITS[ownerTier].ai) {
    return 'plan_required';
  }
  return room.aiEnabled && !room.encrypted ? undefined : 'turned_off';
}

/** For a job, which runs after the room may have changed or been deleted. */
export async function findAiDenial(db: Database, roomId: string): Promise<AiDenial | undefined> {
  const ownedRoom = await findOwnedRoom(db, roomId);
  return ownedRoom ? getAiDenial(ownedRoom) : 'turned_off';
}

export async function requireAiAccess(db: Database, roomId: string): Promise<void> {
  if (await findAiDenial(db, roomId)) {
    throw new Error(`Room ${roomId} no longer permits AI`);
  }
}

/** Returns a model that checks the room before each request, so that a long job stops sending. */
export function addAccessCheck(
  languageModel: LanguageModel,
  db: Database,
  roomId: string,
): LanguageModel {
  return {
    async completeText(request) {
      await requireAiAccess(db, roomId);
      return languageModel.completeText(request);
    },
  };
}
