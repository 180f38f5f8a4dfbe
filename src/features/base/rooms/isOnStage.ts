import type { Room } from '../../../api/generated';

/** A guest is on a podium's stage to speak, without the permission to present. */
export function isOnStage({ membership, permissions }: Room): boolean {
  return permissions.includes('present') || membership.role === 'guest';
}
