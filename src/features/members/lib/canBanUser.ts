import type { Room } from '../../../api/generated';

/** A ban also applies to someone who waits or has left. */
export function canBanUser({ membership, ownerId, permissions }: Room, userId: string): boolean {
  return permissions.includes('moderate') && userId !== ownerId && userId !== membership.userId;
}
