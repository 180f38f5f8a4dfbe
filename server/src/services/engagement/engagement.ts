import { ApiError } from '../../errors.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import { hasPermission } from '../access/permissions.js';

/** The shortest time between two `poll.updated`, or two `qa.updated`, events of one room. */
export const UPDATE_INTERVAL_MS = 500;

export const CREATION_RATE_LIMIT = {
  name: 'new polls, questions and events',
  maxCount: 60,
  windowSec: 300,
};

/** A poll, question or scheduled event is managed by its creator and by the room's moderators. */
export function requireCreatorOrModerator(access: RoomAccess, creatorId: string | null): void {
  if (access.membership.userId !== creatorId && !hasPermission(access, 'moderate')) {
    throw new ApiError('forbidden', 'User is not the creator and lacks permission "moderate"');
  }
}

export function listMissingIds(ids: string[], rows: { id: string }[]): string[] {
  const foundIds = new Set(rows.map(row => row.id));
  return ids.filter(id => !foundIds.has(id));
}
