import { useRoom } from '../base/rooms/RoomContext';

/** Returns whether the viewer may change or delete what `creatorId` created in this room. */
export function useCanManage(creatorId: string | null): boolean {
  const { membership, permissions } = useRoom();
  return membership.userId === creatorId || permissions.includes('moderate');
}
