import type { Database } from '../../db/client.js';
import type { LanguageModel } from '../../integrations/ai/ai.js';
import { findOwnedRoom, type OwnedRoom } from '../../repositories/rooms.js';
import { TIER_LIMITS } from './tiers.js';

type AiRefusal = 'plan_required' | 'turned_off';

/** Returns why the room's content must not go to an AI endpoint, or `undefined` if it may. */
export function getAiRefusal({ room, ownerTier }: OwnedRoom): AiRefusal | undefined {
  if (!TIER_LIMITS[ownerTier].ai) {
    return 'plan_required';
  }
  return room.aiEnabled && !room.encrypted ? undefined : 'turned_off';
}

/** For a job, which runs after the room may have changed or been deleted. */
export async function findAiRefusal(db: Database, roomId: string): Promise<AiRefusal | undefined> {
  const ownedRoom = await findOwnedRoom(db, roomId);
  return ownedRoom ? getAiRefusal(ownedRoom) : 'turned_off';
}

export async function requireAiAccess(db: Database, roomId: string): Promise<void> {
  if (await findAiRefusal(db, roomId)) {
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
